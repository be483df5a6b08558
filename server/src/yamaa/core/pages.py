"""HTML pages that the server renders itself."""

from jinja2 import Environment, PackageLoader, StrictUndefined

template_environment = Environment(
    loader=PackageLoader("yamaa"), autoescape=True, undefined=StrictUndefined
)


def render_page(template_name: str, **values: object) -> str:
    return template_environment.get_template(template_name).render(values)
