"""`python -m rooflight.openapi` writes openapi.json to the working directory."""

import json
from pathlib import Path

from rooflight.app import build_api


def render_openapi_document() -> str:
    return json.dumps(build_api().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    Path("openapi.json").write_text(render_openapi_document())
