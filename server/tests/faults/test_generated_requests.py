"""Schemathesis sends valid and invalid requests that it derives from the OpenAPI file."""

import subprocess
import sys
from pathlib import Path

from tests.support.server_process import serve_application

SCHEMATHESIS_EXECUTABLE = Path(sys.executable).with_name("schemathesis")
OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
OPTIONS = [
    f"--checks={','.join(CHECKS)}",
    "--generation-deterministic",
    "--max-examples=100",
    "--request-timeout=60",
    "--suppress-health-check=all",
]


def test_answers_as_documented_and_never_with_5xx(database_url, tmp_path):
    with serve_application("kufe_server.main:app", database_url) as base_url:
        result = subprocess.run(
            [SCHEMATHESIS_EXECUTABLE, "run", OPENAPI_PATH, f"--url={base_url}", *OPTIONS],
            cwd=tmp_path,
            capture_output=True,
            text=True,
        )

    assert result.returncode == 0, result.stdout + result.stderr
