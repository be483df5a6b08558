"""What the HTTP gateway adapters share."""

from typing import Annotated

import httpx
from pydantic import AnyUrl, UrlConstraints

from yamaa.adapters.payment_gateway import GatewayError, GatewayUnreachableError

HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], host_required=True)]


async def send_request(http_client: httpx.AsyncClient, request: httpx.Request) -> httpx.Response:
    """Return the 2xx response to request. Errors omit the request, which holds credentials."""
    try:
        response = await http_client.send(request)
    except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
        raise GatewayUnreachableError(f"connection failed with {type(error).__name__}") from None
    except httpx.HTTPError as error:
        raise GatewayError(f"request failed with {type(error).__name__}") from None
    if not response.is_success:
        raise GatewayError(f"gateway responded with status {response.status_code}")
    return response
