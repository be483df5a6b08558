from tests.support.requests import post_code_request
from yamaa.models.auth import VerificationCode


async def test_client_address_is_the_one_that_trusted_proxy_appended(deployment, get_row):
    await deployment.start_api()
    client = deployment.load_balancer.build_client({"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    await post_code_request(client)

    assert (await get_row(VerificationCode)).client_address == "192.0.2.2"
