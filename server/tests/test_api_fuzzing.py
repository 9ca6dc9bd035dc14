"""Schemathesis, seeded and short. FUZZ_EXAMPLE_COUNT and FUZZ_SEED select a longer or other run."""

import asyncio
import json
import os
import sys
from datetime import timedelta
from pathlib import Path

import pytest

from dev.purchases import grant_pro
from rooflight.app import build_api
from rooflight.settings import RateLimitSettings

# The document allows any string in these fields, and a random one rarely passes their validators.
VALID_PATTERNS = {
    "licenseNumber": "^[0-9]{5,8}$",
    "plate": "^[A-Z0-9]{2,8}$",
    "lastPlate": "^[A-Z0-9]{2,8}$",
    "state": "^(NY|NJ)$",
    "vehicleLicense": "^[A-Z0-9]{4,8}$",
    "lastVin": "^[A-Z0-9]{5,17}$",
}


@pytest.fixture
def settings(settings):
    limits = dict.fromkeys(RateLimitSettings.model_fields, "1000000/minute")
    return settings.model_copy(update={"rate_limit": RateLimitSettings(**limits)})


@pytest.fixture
def document_path(tmp_path):
    document = build_api().openapi()
    for name, schema in document["components"]["schemas"].items():
        fields = schema["properties"] if name.endswith("CheckRequest") else {}
        for field_name in fields.keys() & VALID_PATTERNS.keys():
            string_schema = fields[field_name].get("anyOf", [fields[field_name]])[0]
            string_schema["pattern"] = VALID_PATTERNS[field_name]
    path = tmp_path / "openapi.json"
    path.write_text(json.dumps(document))
    return path


async def test_generated_requests_get_a_documented_response_and_no_server_error(
    document_path, server_address, device, resources, clock
):
    await grant_pro(resources, [device.id], clock.current_time + timedelta(days=30))

    process = await asyncio.create_subprocess_exec(
        # `poetry -C server install` can write a shebang that is relative to server/.
        sys.executable,
        Path(sys.executable).with_name("schemathesis"),
        "run",
        document_path,
        f"--url=http://{server_address}",
        *(f"--header={name}: {value}" for name, value in device.headers.items()),
        "--checks=not_a_server_error,content_type_conformance,response_schema_conformance",
        "--phases=coverage,fuzzing",
        f"--max-examples={os.environ.get('FUZZ_EXAMPLE_COUNT', 20)}",
        f"--seed={os.environ.get('FUZZ_SEED', 1)}",
        "--suppress-health-check=too_slow",
        cwd=document_path.parent,
        stdout=asyncio.subprocess.PIPE,
    )
    report, _ = await process.communicate()

    assert process.returncode == 0, report.decode()
