"""The operations in openapi.json, and requests for them."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

from dev.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
DOCUMENT = json.loads(OPENAPI_PATH.read_bytes())


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    path_fields: list[str]
    query_fields: list[str]
    body_fields: list[str]

    @property
    def fields(self):
        return self.path_fields + self.query_fields + self.body_fields

    def build_url(self, values):
        path_values = {
            name: quote(str(values[name]), safe="", errors="surrogatepass")
            for name in self.path_fields
        }
        query = {name: values[name] for name in self.query_fields if name in values}
        return f"{self.path.format_map(path_values)}?{encode_form(query)}"

    def build_body(self, values):
        return json.dumps({name: values[name] for name in self.body_fields if name in values})


def encode_form(values):
    return urlencode(values, doseq=True, errors="surrogatepass")


def list_parameters(definition, location):
    return [item["name"] for item in definition.get("parameters", []) if item["in"] == location]


def list_body_fields(definition):
    content = definition.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return list(DOCUMENT["components"]["schemas"][schema_name]["properties"])


OPERATIONS = [
    Operation(
        id=definition["operationId"],
        method=method.upper(),
        path=path,
        path_fields=list_parameters(definition, "path"),
        query_fields=list_parameters(definition, "query"),
        body_fields=list_body_fields(definition),
    )
    for path, definitions_by_method in DOCUMENT["paths"].items()
    for method, definition in definitions_by_method.items()
]
