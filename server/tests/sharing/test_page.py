import html
import re

import pytest

from tests.support.downloads import MARKUP_TITLE
from tests.support.requests import read_json
from yamaa.models.catalog import Category, Sport


@pytest.fixture
def fetch_page(guest_client, create_activity):
    async def fetch_page(**overrides):
        activity = await create_activity(**overrides)
        return await guest_client.get(f"/share/activities/{activity.id}")

    return fetch_page


def get_open_graph_value(page, name):
    return html.unescape(re.search(f'property="og:{name}" content="([^"]*)"', page.text)[1])


async def test_share_url_opens_page_with_app_link(guest_client, small_session):
    activity = read_json(await guest_client.get(f"/activities/{small_session.activity_id}"))

    page = await guest_client.get(activity["shareUrl"])

    assert get_open_graph_value(page, "url") == activity["shareUrl"]
    assert f'href="yamaa://activities/{activity["id"]}"' in page.text


async def test_first_image_is_preview(fetch_page, settings):
    page = await fetch_page(images=["a" * 32, "b" * 32])

    expected_url = settings.build_public_url(f"/media/{'a' * 32}-card.jpg")
    assert get_open_graph_value(page, "image") == expected_url


@pytest.mark.parametrize(
    "overrides",
    [{"sport": sport} for sport in Sport]
    + [{"category": category, "sport": None} for category in Category],
)
async def test_default_cover_is_served(fetch_page, guest_client, overrides):
    page = await fetch_page(**overrides)

    image = await guest_client.get(get_open_graph_value(page, "image"))

    assert image.headers["Content-Type"] == "image/jpeg"


async def test_title_stays_text(fetch_page):
    page = await fetch_page(title_en=MARKUP_TITLE, desc_en=MARKUP_TITLE, venue_name_en=MARKUP_TITLE)

    assert "<script>" not in page.text
    assert get_open_graph_value(page, "title") == f"{MARKUP_TITLE} · أمسية بادل"


async def test_unpublished_activity_is_not_revealed(fetch_page):
    page = await fetch_page(published=False)

    assert page.status_code == 404
    assert "Padel" not in page.text


async def test_truncated_link_gets_not_found_page(guest_client):
    page = await guest_client.get("/share/activities/1f3c")

    assert page.status_code == 404
    assert "هذا النشاط غير متاح" in page.text


@pytest.mark.parametrize(("fee_fils", "expected"), [(1500, "From KWD 1.500"), (0, "Free option")])
async def test_tournament_shows_lowest_fee(guest_client, create_tournament, fee_fils, expected):
    session = await create_tournament(supporter_fee_fils=fee_fils)

    page = await guest_client.get(f"/share/activities/{session.activity_id}")

    assert expected in page.text
