import json
from pathlib import Path

import pytest

from tests.support.clients import create_client

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
ORIGIN_HEADERS = {"Origin": "http://preview.example"}


def test_reports_readiness(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_sends_no_cors_headers_by_default(client):
    response = client.get("/catalog", headers=ORIGIN_HEADERS)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_lets_a_configured_origin_read_the_entity_tag(database_url):
    origins = "http://other.example, http://preview.example"
    with create_client(database_url, cors_origins=origins) as client:
        headers = client.get("/catalog", headers=ORIGIN_HEADERS).headers

    assert headers["Access-Control-Allow-Origin"] == "http://preview.example"
    assert headers["Access-Control-Expose-Headers"] == "ETag"


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
def test_accepts_no_writes(client, method):
    assert client.request(method, "/catalog").status_code == 405


def test_matches_the_committed_openapi_file(client):
    assert client.get("/openapi.json").json() == json.loads(OPENAPI_PATH.read_bytes())
