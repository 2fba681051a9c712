"""Blocking Pillow operations. Every result is a JPEG without metadata."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

from PIL import Image, ImageOps

from pulih.claims.documents.errors import InvalidDocumentError
from pulih.claims.documents.jpeg import strip_jpeg_metadata
from pulih.errors import InvalidDocumentReason
from pulih.limits import MAX_IMAGE_PIXEL_COUNT

# An A4 sheet at 290 dpi, and twice the largest image that the app sends.
MAX_STORED_PIXEL_COUNT = 8_000_000

_FORMATS = ("JPEG", "PNG", "WEBP")
_JPEG_QUALITY = 85
_STRIP_HEIGHT = 64


def sanitize_jpeg_losslessly(content: bytes) -> bytes | None:
    """Keep the exact pixels of a JPEG such as the app sends. Returns None for any other image."""
    stripped_content = strip_jpeg_metadata(content)
    if stripped_content is None:
        return None
    with _open_image(stripped_content) as image:
        if image.mode not in ("RGB", "L") or image.width * image.height > MAX_STORED_PIXEL_COUNT:
            return None
        # Decoding at the smallest scale reads all the scan data at a fraction of the cost.
        image.draft("L", (1, 1))
        image.load()
    return stripped_content


def reencode_image(content: bytes, max_pixel_count: int) -> bytes:
    """Return the image upright, with at most `max_pixel_count` pixels."""
    with _open_image(content) as image:
        return encode_jpeg(ImageOps.exif_transpose(_limit_pixel_count(image, max_pixel_count)))


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    _convert_to_rgb(image).save(output, "JPEG", quality=_JPEG_QUALITY)
    return output.getvalue()


@contextmanager
def _open_image(content: bytes) -> Iterator[Image.Image]:
    """Open `content`. Pillow decodes lazily, so errors inside the block are translated too."""
    try:
        with Image.open(BytesIO(content), formats=_FORMATS) as image:
            pixel_count = image.width * image.height
            if pixel_count > MAX_IMAGE_PIXEL_COUNT:
                raise InvalidDocumentError(
                    InvalidDocumentReason.TOO_MANY_PIXELS,
                    f"pixel_count={pixel_count} exceeds {MAX_IMAGE_PIXEL_COUNT}",
                )
            yield image
    except Image.DecompressionBombError as error:
        raise InvalidDocumentError(InvalidDocumentReason.TOO_MANY_PIXELS, str(error)) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidDocumentError(
            InvalidDocumentReason.CORRUPT, "the image is truncated or corrupt"
        ) from error


def _limit_pixel_count(image: Image.Image, max_pixel_count: int) -> Image.Image:
    scale = math.sqrt(max_pixel_count / (image.width * image.height))
    if scale >= 1:
        return image
    width, height = (max(1, int(length * scale)) for length in image.size)
    image.draft(None, (width, height))
    # Resampling a palette or 1-bit image drops thin strokes, and converting a whole image first
    # doubles its memory. Each strip is therefore converted and narrowed on its own.
    narrowed_image = Image.new("RGB", (width, image.height))
    for top in range(0, image.height, _STRIP_HEIGHT):
        strip = _convert_to_rgb(image.crop((0, top, image.width, top + _STRIP_HEIGHT)))
        narrowed_image.paste(strip.resize((width, _STRIP_HEIGHT)), (0, top))
    narrowed_image.info["exif"] = image.info.get("exif")
    return narrowed_image.resize((width, height))


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit samples instead of scaling them, which turns a scan white.
        image = image.point(lambda value: value / 256)
    # A new image has no metadata, and dark text on a transparent background stays legible.
    canvas = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        image = image.convert("RGBA")
        canvas.paste(image, mask=image)
    else:
        canvas.paste(image)
    return canvas
