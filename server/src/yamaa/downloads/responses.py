from http import HTTPStatus

from fastapi import Request
from fastapi.responses import HTMLResponse

from yamaa.core.pages import build_page_response
from yamaa.downloads.links import InvalidLinkError


def build_download_headers(filename: str) -> dict[str, str]:
    """filename must be ASCII and contain no text that a user typed."""
    return {
        "Content-Disposition": f'attachment; filename="{filename}"',
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }


async def handle_invalid_link(request: Request, error: InvalidLinkError) -> HTMLResponse:
    return build_page_response("link_expired.html", HTTPStatus.GONE)
