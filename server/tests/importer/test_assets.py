import hashlib
import io

import pytest
from PIL import ExifTags, Image, ImageCms

from panto.catalog.importer import asset_paths, assets, images
from tests.helpers import build_row, encode_glb, encode_image


@pytest.fixture
def download_file(client, headers):
    return lambda url: client.get(url, headers=headers, buffered=True).data


@pytest.fixture
def import_image(import_frames, catalog_directory, download_file):
    """Import `content` in `column`, and return the image that a variant's `url_key` serves."""

    def import_image(content, column="image", url_key="imageUrl"):
        (catalog_directory / "source").write_bytes(content)
        [frame] = import_frames([build_row(**{column: "source"})])
        return Image.open(io.BytesIO(download_file(frame["variants"][0][url_key])))

    return import_image


@pytest.fixture
def picture(catalog_directory):
    (catalog_directory / "a.png").write_bytes(encode_image())


@pytest.mark.parametrize(
    ("url_key", "expected_size"), [("imageUrl", (1600, 800)), ("thumbnailUrl", (640, 320))]
)
def test_picture_is_resized_for_gallery_and_grid(import_image, url_key, expected_size):
    image = import_image(encode_image((2000, 1000), image_format="JPEG"), url_key=url_key)

    assert (image.format, image.size) == ("JPEG", expected_size)


@pytest.mark.parametrize(
    ("source", "expected_pixel"),
    [
        (encode_image(mode="RGBA", colour=(0, 0, 0, 0)), (246, 243, 240)),
        (encode_image(mode="RGBA", colour=(0, 0, 0, 0), image_format="WEBP"), (246, 243, 240)),
        (encode_image(mode="P", colour=0, transparency=0), (246, 243, 240)),
        (encode_image(mode="CMYK", colour=(0, 255, 255, 0), image_format="JPEG"), (255, 0, 0)),
        (encode_image(mode="I;16", colour=32768), (128, 128, 128)),
    ],
    ids=["transparent PNG", "transparent WebP", "transparent palette", "CMYK", "16-bit grey"],
)
def test_picture_becomes_rgb_on_the_app_background(import_image, source, expected_pixel):
    assert import_image(source).getpixel((0, 0)) == pytest.approx(expected_pixel, abs=2)


@pytest.mark.parametrize(
    "profile",
    [ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(), b"damaged"],
    ids=["valid", "damaged"],
)
def test_picture_with_a_colour_profile_keeps_its_colour(import_image, profile):
    image = import_image(encode_image(colour=(200, 40, 40), icc_profile=profile))

    assert image.getpixel((0, 0)) == pytest.approx((200, 40, 40), abs=2)


def test_picture_is_stored_upright_without_metadata(import_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Studio"

    image = import_image(encode_image((40, 20), image_format="JPEG", exif=exif))

    assert (image.size, dict(image.getexif())) == ((20, 40), {})


@pytest.mark.parametrize(("mode", "expected_format"), [("RGB", "JPEG"), ("RGBA", "PNG")])
def test_texture_becomes_jpeg_or_png(import_image, mode, expected_format):
    source = encode_image(mode=mode, colour="#00008080", image_format="WEBP")

    assert import_image(source, "texture", "textureUrl").format == expected_format


def test_model_is_stored_unchanged_under_its_hash(import_frames, catalog_directory, download_file):
    content = encode_glb()
    (catalog_directory / "a.glb").write_bytes(content)

    [frame] = import_frames([build_row(model_file="a.glb")])

    assert frame["modelUrl"] == f"/files/{hashlib.sha256(content).hexdigest()}.glb"
    assert download_file(frame["modelUrl"]) == content


def test_gallery_is_that_of_the_first_colour(import_frames, catalog_directory, picture):
    (catalog_directory / "b.png").write_bytes(encode_image(colour="red"))
    rows = [
        build_row(image="a.png", gallery="b.png | a.png"),
        build_row(colour="Red", image="b.png", gallery="b.png"),
    ]

    [frame] = import_frames(rows)

    assert frame["imageUrls"] == [variant["imageUrl"] for variant in reversed(frame["variants"])]


def test_windows_path_is_accepted(import_frames, catalog_directory):
    (catalog_directory / "my pictures").mkdir()
    (catalog_directory / "my pictures" / "é.png").write_bytes(encode_image())

    [frame] = import_frames([build_row(image=".\\my pictures\\é.png")])

    assert frame["variants"][0]["imageUrl"].endswith(".jpg")


def test_unchanged_file_is_not_converted_again(import_frames, picture, monkeypatch):
    expected_frames = import_frames([build_row(image="a.png")])
    monkeypatch.delattr(assets, "convert_content")

    assert import_frames([build_row(image="a.png")]) == expected_frames


def test_new_content_under_the_same_path_replaces_the_picture(import_image):
    import_image(encode_image((40, 20)))

    assert import_image(encode_image((30, 10))).size == (30, 10)


def test_file_lost_from_storage_is_stored_again(import_image, asset_directory):
    import_image(encode_image())
    for path in asset_directory.iterdir():
        path.unlink()

    assert import_image(encode_image()).size == (40, 20)


@pytest.mark.parametrize(
    ("path", "expected_message"),
    [
        ("../outside.png", "is outside the catalog file's directory"),
        ("{tmp_path}/outside.png", "is outside the catalog file's directory"),
        ("link.png", "is outside the catalog file's directory"),
        ("missing.png", "is not a file"),
        (".", "is not a file"),
        ("https://example.com/a.png", "is a URL"),
        ("catalog", "is not a readable JPEG or PNG or WEBP image"),
    ],
)
def test_unusable_path_is_refused(get_refusal, tmp_path, catalog_directory, path, expected_message):
    (tmp_path / "outside.png").write_bytes(encode_image())
    (catalog_directory / "link.png").symlink_to(tmp_path / "outside.png")

    assert expected_message in get_refusal([build_row(image=path.format(tmp_path=tmp_path))])


def test_truncated_picture_is_refused(get_refusal, catalog_directory):
    (catalog_directory / "a.jpg").write_bytes(encode_image((400, 400), image_format="JPEG")[:-900])

    assert "row 2, column 'image': 'a.jpg' is not a" in get_refusal([build_row(image="a.jpg")])


def test_refused_import_stores_no_file(get_refusal, picture, asset_directory):
    get_refusal([build_row(image="a.png", model_file="a.png")])

    assert not asset_directory.exists()


@pytest.mark.parametrize(
    ("module", "limit_name", "expected_message"),
    [
        (asset_paths, "MAX_ASSET_BYTES", "is larger than"),
        (asset_paths, "MAX_GALLERY_LENGTH", "2 pictures exceed the limit of 1"),
        (images, "MAX_IMAGE_PIXEL_COUNT", "has more than 1 pixels"),
    ],
)
def test_file_limit_is_enforced(
    get_refusal, picture, monkeypatch, module, limit_name, expected_message
):
    monkeypatch.setattr(module, limit_name, 1)

    assert expected_message in get_refusal([build_row(gallery="a.png|a.png")])


UNLOADABLE_MODELS = {
    "uses Draco compression": encode_glb(extensionsUsed=["KHR_draco_mesh_compression"]),
    "uses Meshopt compression": encode_glb(extensionsRequired=["EXT_meshopt_compression"]),
    "uses KTX2 textures": encode_glb(extensionsUsed=["KHR_texture_basisu"]),
    "is not a GLB": b'{"asset": {"version": "2.0"}}',
    "its header declares": encode_glb()[:-8],
    "is a corrupt GLB file": encode_glb(meshes="text"),
    "bufferViews[0] exceeds its buffer": encode_glb(bufferViews=[{"buffer": 0, "byteLength": 99}]),
    "accessors[0] exceeds": encode_glb(bufferViews=[{"buffer": 0, "byteLength": 12}]),
    "accessors[0] does not exist": encode_glb(accessors=[]),
    "has more than one parent": encode_glb(nodes=[{"mesh": 0, "children": [0]}]),
    "has no mesh": encode_glb(nodes=[{}]),
    "refers to the external file 'skin.png'": encode_glb(images=[{"uri": "skin.png"}]),
    "images[0], that is not a readable JPEG or PNG": encode_glb(images=[{"bufferView": 0}]),
}


@pytest.mark.parametrize("expected_cause", UNLOADABLE_MODELS)
def test_unloadable_model_is_refused_with_its_cause(get_refusal, catalog_directory, expected_cause):
    (catalog_directory / "a.glb").write_bytes(UNLOADABLE_MODELS[expected_cause])

    message = get_refusal([build_row(model_file="a.glb")])

    assert "row 2, column 'model_file': 'a.glb' " in message
    assert expected_cause in message
