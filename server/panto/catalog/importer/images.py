"""Resizes pictures and textures, and re-encodes them upright, in sRGB and without metadata."""

import io
import warnings
from contextlib import suppress

from PIL import Image, ImageCms, ImageOps

from panto.catalog.importer.errors import InvalidValueError
from panto.catalog.importer.limits import MAX_IMAGE_PIXEL_COUNT

SOURCE_FORMATS = ("JPEG", "PNG", "WEBP")
GALLERY_EDGE_PX = 1600
THUMBNAIL_EDGE_PX = 640
TEXTURE_EDGE_PX = 2048
# The colour that the app shows behind product pictures.
BACKGROUND_COLOUR = "#F6F3F0"
JPEG_QUALITY = 88

# File content and its extension.
EncodedFile = tuple[bytes, str]

# `decode_image` enforces a lower limit than the one that Pillow warns about.
warnings.filterwarnings("ignore", category=Image.DecompressionBombWarning)


def decode_image(content: bytes, formats: tuple[str, ...] = SOURCE_FORMATS) -> Image.Image:
    too_large_error = InvalidValueError(f"has more than {MAX_IMAGE_PIXEL_COUNT:,} pixels")
    try:
        image = Image.open(io.BytesIO(content), formats=formats)
        if image.width * image.height <= MAX_IMAGE_PIXEL_COUNT:
            ImageOps.exif_transpose(image, in_place=True)
            return convert_to_srgb(image)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidValueError(f"is not a readable {' or '.join(formats)} image") from error
    raise too_large_error


def convert_to_srgb(image: Image.Image) -> Image.Image:
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    if (profile := image.info.get("icc_profile")) and image.mode in ("RGB", "RGBA", "CMYK"):
        srgb_profile = ImageCms.createProfile("sRGB")
        # A damaged profile is ignored, as image viewers do.
        with suppress(ImageCms.PyCMSError):
            image = (
                ImageCms.profileToProfile(image, io.BytesIO(profile), srgb_profile, outputMode=mode)
                or image
            )
    image = image.convert(mode)
    image.info.clear()
    return image


def encode_image(image: Image.Image, max_edge_px: int) -> EncodedFile:
    """Return a PNG if the image has transparency, and a JPEG otherwise. Never enlarges."""
    image = image.copy()
    image.thumbnail((max_edge_px, max_edge_px), Image.Resampling.LANCZOS)
    output = io.BytesIO()
    if image.mode == "RGBA":
        image.save(output, "PNG")
        return output.getvalue(), "png"
    image.save(output, "JPEG", quality=JPEG_QUALITY, subsampling=0, optimize=True)
    return output.getvalue(), "jpg"


def convert_picture(content: bytes, max_edges_px: tuple[int, ...]) -> list[EncodedFile]:
    image = decode_image(content)
    flattened_image = Image.new("RGB", image.size, BACKGROUND_COLOUR)
    flattened_image.paste(image, mask=image if image.mode == "RGBA" else None)
    return [encode_image(flattened_image, max_edge_px) for max_edge_px in max_edges_px]


def convert_texture(content: bytes) -> list[EncodedFile]:
    return [encode_image(decode_image(content), TEXTURE_EDGE_PX)]
