import pytest

from kufe_server import resources
from tests.support.clients import create_client
from tests.support.databases import publish_content
from tests.support.records import create_content, create_run_record


def test_describes_the_region(client):
    assert client.get("/catalog").json()["region"] == {
        "id": "test",
        "name": "Test region",
        "bounds": [11, 47, 12, 48],
        "attribution": ["Test data"],
        "tilesetVersion": "v1",
        "isSample": False,
    }


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        ("name", "Älplbahn"),
        ("lengthKm", 1.112),
        ("durationMin", None),
        ("start", {"lat": 47, "lon": 11}),
        ("imageUrls", ["/images/view"]),
        ("thumbnailUrl", "/images/thumbnail"),
        ("updatedAt", "2025-01-02T00:00:00Z"),
        ("horizons", [{"lat": 47.005, "lon": 11, "anglesDeg": [5, 0, 12.5, 0]}]),
    ],
)
def test_serializes_a_run_in_camel_case(client, field, expected):
    assert client.get("/catalog").json()["runs"][0][field] == expected


def test_lists_the_peaks(client):
    assert client.get("/peaks").json()["peaks"] == [
        {"id": "serles", "name": "Serles", "lat": 47.124, "lon": 11.381, "altM": 2717}
    ]


@pytest.mark.parametrize("path", ["/catalog", "/peaks"])
@pytest.mark.parametrize("template", ['W/"{}"', '"{}"', '"other", W/"{}"'])
def test_answers_304_when_the_client_has_the_version(client, path, template):
    version = client.get(path).json()["version"]

    response = client.get(path, headers={"If-None-Match": template.format(version)})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_compresses_only_for_clients_that_accept_gzip(client, accepted, expected):
    response = client.get("/catalog", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert len(response.json()["runs"]) == 1


def test_serves_a_new_import_without_a_restart(client, database_url):
    previous_tag = client.get("/catalog").headers["ETag"]
    publish_content(database_url, create_content(runs=[create_run_record(name="Renamed")]))

    response = client.get("/catalog", headers={"If-None-Match": previous_tag})

    assert response.json()["runs"][0]["name"] == "Renamed"


def test_builds_the_body_once_per_version(client, monkeypatch):
    first_body = client.get("/catalog").content
    monkeypatch.delattr(resources, "build_catalog")

    assert client.get("/catalog").content == first_body


@pytest.mark.parametrize("path", ["/catalog", "/peaks", "/health", "/tiles/0/0/0.pbf"])
def test_answers_503_before_the_first_import(empty_database_url, path):
    with create_client(empty_database_url) as client:
        response = client.get(path)

    assert response.status_code == 503
    assert "No region is loaded" in response.json()["detail"]
