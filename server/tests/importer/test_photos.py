from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from kufe_server.importer.photos import convert_photo

ROTATED_CLOCKWISE = 6
COLOR_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def convert_jpeg(directory, mode="RGB", size=(64, 48), **metadata):
    Image.new(mode, size).save(directory / "hut.jpg", **metadata)
    return convert_photo(directory / "hut.jpg")


def test_turns_a_photo_upright_and_scales_it_down(tmp_path):
    exif = create_exif(ExifTags.Base.Orientation, ROTATED_CLOCKWISE)

    content = convert_jpeg(tmp_path, size=(2800, 1400), exif=exif)

    assert Image.open(BytesIO(content)).size == (700, 1400)


@pytest.mark.parametrize(
    "metadata",
    [
        {"exif": create_exif(ExifTags.Base.Artist, "private")},
        {"xmp": b"private"},
        {"comment": "private"},
    ],
    ids=["exif", "xmp", "comment"],
)
def test_strips_private_metadata(tmp_path, metadata):
    assert b"private" not in convert_jpeg(tmp_path, **metadata)


@pytest.mark.parametrize(
    ("mode", "expected"), [("RGB", COLOR_PROFILE), ("CMYK", None)], ids=["rgb", "cmyk"]
)
def test_keeps_only_a_color_profile_that_describes_the_output(tmp_path, mode, expected):
    content = convert_jpeg(tmp_path, mode, icc_profile=COLOR_PROFILE)

    assert Image.open(BytesIO(content)).info.get("icc_profile") == expected
