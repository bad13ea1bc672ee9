"""Writes openapi.json, from which the app generates its API types."""

import json

from dev.settings import SERVER_DIRECTORY, DevSettings
from relay.app import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_app(DevSettings(), cloud_providers={}).openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())
