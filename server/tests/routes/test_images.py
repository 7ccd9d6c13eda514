import pytest


def test_serves_an_image_as_immutable(client):
    response = client.get("/images/view")

    assert response.content == b"image view"
    assert response.headers["Content-Type"] == "image/jpeg"
    assert "immutable" in response.headers["Cache-Control"]


@pytest.mark.parametrize(("key", "expected"), [("missing", 404), ("a%00b", 422), ("a" * 65, 422)])
def test_rejects_an_unknown_or_malformed_key(client, key, expected):
    assert client.get(f"/images/{key}").status_code == expected


def test_forbids_caching_the_absence_of_an_image(client):
    assert client.get("/images/missing").headers["Cache-Control"] == "no-store"
