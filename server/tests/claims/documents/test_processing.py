from io import BytesIO

import pytest
from PIL import ExifTags, Image

from pulih.claims.documents import converter
from pulih.claims.documents.errors import InvalidDocumentError
from pulih.claims.documents.images import MAX_STORED_PIXEL_COUNT, reencode_image
from pulih.claims.documents.jpeg import strip_jpeg_metadata
from pulih.claims.documents.processing import inspect_document
from pulih.limits import MAX_IMAGE_PIXEL_COUNT, MAX_PDF_PAGE_COUNT
from tests.support.documents import build_pdf, decode_image, encode_image

PHOTO = Image.linear_gradient("L").convert("RGB")
PHOTO_JPEG = encode_image(PHOTO)
METADATA = b"private-metadata"


def inspect_content(content):
    return inspect_document(BytesIO(content))


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = METADATA.decode()
    return exif


@pytest.mark.parametrize(
    ("image_format", "orientation"), [("JPEG", 1), ("JPEG", 6), ("PNG", 1), ("WEBP", 1)]
)
def test_image_is_stored_as_jpeg_without_metadata(image_format, orientation):
    exif = build_exif(orientation)
    content = encode_image(PHOTO, image_format, exif=exif, xmp=METADATA, comment=METADATA)

    document = inspect_content(content + METADATA)

    assert decode_image(document.content).format == "JPEG"
    assert METADATA not in document.content


@pytest.mark.parametrize(
    "options", [{}, {"progressive": True}, {"restart_marker_rows": 1}, {"keep_rgb": True}]
)
def test_upright_jpeg_keeps_exact_pixels(options):
    content = encode_image(PHOTO, exif=build_exif(1), quality=70, **options)

    document = inspect_content(content)

    assert decode_image(document.content).tobytes() == decode_image(content).tobytes()


@pytest.mark.parametrize("size", [(40, 20), (4200, 2100)], ids=["small", "large"])
def test_exif_orientation_is_applied_to_pixels(size):
    width, height = size
    image = Image.new("L", size, "white")
    image.paste("black", (0, 0, width // 2, height))

    document = inspect_content(encode_image(image, exif=build_exif(6)))

    stored_image = decode_image(document.content).convert("L")
    assert stored_image.height > stored_image.width
    assert stored_image.getpixel((stored_image.width - 1, 0)) < 10


@pytest.mark.parametrize("byte_order", ["<", ">"])
def test_rotated_jpeg_is_not_stripped_losslessly(byte_order):
    exif = build_exif(8)
    exif.endian = byte_order

    assert strip_jpeg_metadata(encode_image(PHOTO, exif=exif)) is None


@pytest.mark.parametrize(
    "segments",
    [b"\xff\xe1\x00\x02" * 1000, b"\xff\xc0\xff\xff" + bytes(0xFFFD)],
    ids=["many-segments", "long-frame-header"],
)
def test_jpeg_with_excessive_headers_is_not_stripped_losslessly(segments):
    assert strip_jpeg_metadata(PHOTO_JPEG[:2] + segments + PHOTO_JPEG[2:]) is None


def test_jpeg_with_corrupt_exif_is_accepted():
    document = inspect_content(encode_image(PHOTO, exif=b"Exif\0\0MM\0*\0"))

    assert document.content == inspect_content(PHOTO_JPEG).content


def test_largest_image_is_downscaled_within_converter_memory_limit():
    image = Image.new("RGBA", (8000, MAX_IMAGE_PIXEL_COUNT // 8000))

    document = inspect_content(encode_image(image, "PNG", compress_level=1))

    width, height = decode_image(document.content).size
    assert width * height == pytest.approx(MAX_STORED_PIXEL_COUNT, rel=0.001)


@pytest.mark.parametrize("mode", ["1", "P"])
def test_downscaling_keeps_thin_stroke(mode):
    image = Image.new("L", (100, 100), "white")
    image.paste("black", (0, 50, 100, 51))

    content = reencode_image(encode_image(image.convert(mode), "PNG"), max_pixel_count=2500)

    assert decode_image(content).convert("L").getpixel((25, 25)) < 180


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_level"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("LA", (0, 255), "PNG", 0),
        ("I;16", 32_768, "PNG", 128),
        ("CMYK", (0, 0, 0, 127), "JPEG", 128),
    ],
)
def test_color_mode_keeps_visible_brightness(mode, color, image_format, expected_level):
    content = encode_image(Image.new(mode, (8, 8), color), image_format)

    stored_image = decode_image(reencode_image(content, MAX_STORED_PIXEL_COUNT))

    assert stored_image.convert("L").getpixel((0, 0)) == pytest.approx(expected_level, abs=2)


def test_pdf_at_page_limit_is_stored_unchanged():
    content = build_pdf(["white"] * MAX_PDF_PAGE_COUNT)

    document = inspect_content(content)

    assert (document.content, document.page_count) == (content, MAX_PDF_PAGE_COUNT)


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        pytest.param(b"<html></html>", "unsupported_type", id="html"),
        pytest.param(encode_image(PHOTO, "GIF"), "unsupported_type", id="gif"),
        pytest.param(PHOTO_JPEG[:20], "corrupt", id="jpeg-header-only"),
        pytest.param(PHOTO_JPEG[:-200], "corrupt", id="truncated-jpeg"),
        pytest.param(encode_image(PHOTO, "PNG")[:-200], "corrupt", id="truncated-png"),
        pytest.param(b"%PDF-1.4\nnot a document\n%%EOF", "corrupt", id="pdf-without-objects"),
        pytest.param(build_pdf() + b"\n9 0 obj\n<<", "corrupt", id="truncated-pdf-update"),
    ],
)
def test_invalid_file_is_refused_with_reason(content, expected_reason):
    with pytest.raises(InvalidDocumentError) as error:
        inspect_content(content)

    assert error.value.reason == expected_reason


def test_converter_timeout_is_invalid_document(monkeypatch):
    monkeypatch.setattr(converter, "TIMEOUT_SECONDS", 0)

    with pytest.raises(InvalidDocumentError, match="timeout_seconds=0"):
        inspect_content(build_pdf())


def test_converter_crash_is_invalid_document(monkeypatch):
    monkeypatch.setattr("sys.executable", "false")

    with pytest.raises(InvalidDocumentError, match="exit_code=1"):
        inspect_content(build_pdf())
