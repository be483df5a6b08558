from tests.support.requests import read_json


async def test_guest_reads_only_public_settings(guest_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "terms_url", None)

    assert read_json(await guest_client.get("/app-settings")) == {
        "supportPhone": "+96522000000",
        "supportEmail": "help@example.com",
        "termsUrl": None,
        "privacyUrl": "https://example.com/privacy",
    }
