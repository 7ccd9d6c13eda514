import pytest

from kufe_server.map_asset_files import GLYPHS_DIRECTORY
from tests.support.clients import create_client


def get_tile_urls(response):
    sources = response.json()["sources"].values()
    return {url for source in sources for url in source.get("tiles", [])}


@pytest.mark.parametrize(("query", "version"), [("", "v1"), ("?v=saved", "saved")])
def test_points_the_style_at_this_server_and_the_requested_version(client, query, version):
    assert get_tile_urls(client.get(f"/style.json{query}")) == {
        f"http://testserver/tiles/{{z}}/{{x}}/{{y}}.pbf?v={version}",
        f"http://testserver/terrain/{{z}}/{{x}}/{{y}}.png?v={version}",
    }


def test_prefers_the_configured_public_url(database_url):
    with create_client(database_url, public_url="https://kufe.example/api/") as client:
        glyphs_url = client.get("/style.json").json()["glyphs"]

    assert glyphs_url == "https://kufe.example/api/glyphs/{fontstack}/{range}.pbf"


@pytest.mark.parametrize("query", ["", "?v=saved"])
def test_keeps_a_style_that_depends_on_the_host_header_out_of_shared_caches(client, query):
    response = client.get(f"/style.json{query}", headers={"Host": "other.example"})

    assert response.headers["Cache-Control"] == "private, no-cache"


@pytest.mark.parametrize(
    ("query", "expected"), [("", "public, no-cache"), ("?v=saved", "public, max-age=86400")]
)
def test_lets_shared_caches_keep_a_style_with_the_public_url(database_url, query, expected):
    with create_client(database_url, public_url="https://kufe.example") as client:
        assert client.get(f"/style.json{query}").headers["Cache-Control"] == expected


def test_rejects_a_version_that_would_alter_the_json(client):
    assert client.get("/style.json", params={"v": '"'}).status_code == 422


@pytest.mark.parametrize("fontstack", ["Inter Regular", "Missing Font,Inter Regular"])
def test_serves_the_glyphs_of_the_first_available_font(client, fontstack):
    expected = (GLYPHS_DIRECTORY / "Inter Regular" / "0-255.pbf").read_bytes()

    assert client.get(f"/glyphs/{fontstack}/0-255.pbf").content == expected


def test_serves_an_empty_message_for_a_range_that_the_font_lacks(client):
    response = client.get("/glyphs/Inter Regular/65280-65535.pbf")

    assert response.content == b"\x0a\x1c" + b"\x0a\x0dInter Regular" + b"\x12\x0b65280-65535"


@pytest.mark.parametrize("path", ["Missing/0-255", "%2E%2E/0-255", "Inter Regular/1-256"])
def test_answers_404_for_an_unknown_font_or_range(client, path):
    assert client.get(f"/glyphs/{path}.pbf").status_code == 404
