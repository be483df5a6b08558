"""The `yamaa` command."""

import argparse
import json
from pathlib import Path

from yamaa.app import create_api


def export_openapi(arguments: argparse.Namespace) -> None:
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    arguments.output_path.write_text(document + "\n", encoding="utf-8")


def main() -> None:
    parser = argparse.ArgumentParser(prog="yamaa")
    commands = parser.add_subparsers(required=True)

    export_parser = commands.add_parser("export-openapi", help="write the API's OpenAPI document")
    export_parser.add_argument("output_path", type=Path)
    export_parser.set_defaults(run_command=export_openapi)

    arguments = parser.parse_args()
    arguments.run_command(arguments)
