from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.databases import publish_content
from tests.support.records import create_content


@pytest.mark.parametrize(
    ("path", "media_type", "content"),
    [
        ("/tiles/1/1/0.pbf", "application/x-protobuf", b"vector v1"),
        ("/terrain/1/1/0.png", "image/png", b"terrain"),
    ],
)
def test_serves_a_tile(client, path, media_type, content):
    response = client.get(path)

    assert (response.headers["Content-Type"], response.content) == (media_type, content)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("?v=v1", "public, max-age=31536000, immutable"),
        ("?v=other", "public, no-cache"),
        ("", "public, no-cache"),
    ],
)
def test_marks_a_tile_immutable_only_under_its_own_version(client, query, expected):
    assert client.get(f"/tiles/1/1/0.pbf{query}").headers["Cache-Control"] == expected


def test_answers_304_for_an_unchanged_tile(client):
    headers = {"If-None-Match": client.get("/tiles/1/1/0.pbf").headers["ETag"]}

    assert client.get("/tiles/1/1/0.pbf", headers=headers).status_code == 304


@pytest.mark.parametrize("query", ["?v=v2", ""])
def test_does_not_serve_a_cached_tile_for_a_new_import(client, database_url, query):
    client.get(f"/tiles/1/1/0.pbf{query}")
    publish_content(database_url, create_content(tileset_version="v2"))

    assert client.get(f"/tiles/1/1/0.pbf{query}").content == b"vector v2"


def test_answers_a_superseded_version_with_the_current_tile_for_revalidation(client, database_url):
    publish_content(database_url, create_content(tileset_version="v2"))

    response = client.get("/tiles/1/1/0.pbf?v=v1")

    assert response.content == b"vector v2"
    assert response.headers["Cache-Control"] == "public, no-cache"


def test_never_changes_the_content_of_an_immutable_url(client, database_url):
    client.get("/tiles/1/1/0.pbf?v=v1")
    publish_content(database_url, create_content(tileset_version="v2"))
    client.get("/tiles/1/1/0.pbf?v=v2")

    assert client.get("/tiles/1/1/0.pbf?v=v1").content == b"vector v1"


def test_gives_each_concurrent_request_its_own_tile(client):
    paths = ["/tiles/1/1/0.pbf", "/terrain/1/1/0.png", "/tiles/1/0/1.pbf"] * 20

    with ThreadPoolExecutor(16) as executor:
        contents = [response.content for response in executor.map(client.get, paths)]

    assert contents == [b"vector v1", b"terrain", b""] * 20


@pytest.mark.parametrize("path", ["/tiles/1/0/0.pbf", "/terrain/12/4095/4095.png"])
def test_answers_204_outside_the_region(client, path):
    assert client.get(path).status_code == 204


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/tiles/1/2/0.pbf", 404),
        (f"/tiles/1/0/{10**30}.pbf", 404),
        ("/tiles/1/-1/0.pbf", 422),
        ("/tiles/15/0/0.pbf", 422),
        ("/tiles/a/0/0.pbf", 422),
        ("/terrain/13/0/0.png", 422),
    ],
)
def test_rejects_invalid_coordinates(client, path, expected):
    assert client.get(path).status_code == expected
