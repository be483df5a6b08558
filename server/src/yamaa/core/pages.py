"""HTML pages that the server renders itself."""

from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

READ_ONLY_PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": "default-src 'none'; img-src *; style-src 'unsafe-inline'",
}

template_environment = Environment(
    loader=PackageLoader("yamaa"), autoescape=True, undefined=StrictUndefined
)


def render_page(template_name: str, **values: object) -> str:
    return template_environment.get_template(template_name).render(values)


def build_page_response(template_name: str, status: HTTPStatus, **values: object) -> HTMLResponse:
    """Respond with a page that has no script and no form."""
    return HTMLResponse(render_page(template_name, **values), status, READ_ONLY_PAGE_HEADERS)
