"""Blocking inspection and rendering of documents. Callers run these in a thread."""

import hashlib
import re
from dataclasses import dataclass
from typing import BinaryIO

from pulih.claims.documents.converter import Conversion, run_converter
from pulih.claims.documents.errors import InvalidDocumentError
from pulih.claims.documents.images import (
    MAX_STORED_PIXEL_COUNT,
    reencode_image,
    sanitize_jpeg_losslessly,
)
from pulih.errors import DomainError, ErrorCode, InvalidDocumentReason
from pulih.limits import MAX_DOCUMENT_BYTES

JPEG_MIME = "image/jpeg"
PDF_MIME = "application/pdf"

# A bound on the long edge would leave a till roll or a saved web page too narrow to read.
_THUMBNAIL_PIXEL_COUNT = 160_000
_PAGE_PIXEL_COUNT = 4_000_000

_IMAGE_SIGNATURE = re.compile(rb"\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP", re.DOTALL)
_PDF_SIGNATURE = re.compile(rb".{0,1024}%PDF-", re.DOTALL)


@dataclass(frozen=True)
class InspectedDocument:
    content: bytes
    mime: str
    page_count: int
    sha256: str


def inspect_document(file: BinaryIO) -> InspectedDocument:
    """Identify an upload by its content, validate it, and return the form to store."""
    content = file.read(MAX_DOCUMENT_BYTES + 1)
    if len(content) > MAX_DOCUMENT_BYTES:
        raise DomainError(ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {MAX_DOCUMENT_BYTES} bytes")
    if not content:
        raise InvalidDocumentError(InvalidDocumentReason.EMPTY, "the file is empty")
    if _IMAGE_SIGNATURE.match(content):
        mime, page_count = JPEG_MIME, 1
        content = sanitize_jpeg_losslessly(content) or run_converter(
            Conversion.REENCODE_IMAGE, content, MAX_STORED_PIXEL_COUNT
        )
    elif _PDF_SIGNATURE.match(content):
        mime, page_count = PDF_MIME, int(run_converter(Conversion.COUNT_PDF_PAGES, content))
    else:
        raise InvalidDocumentError(
            InvalidDocumentReason.UNSUPPORTED_TYPE, "the file is not a JPEG, PNG, WebP or PDF"
        )
    return InspectedDocument(content, mime, page_count, hashlib.sha256(content).hexdigest())


def render_thumbnail(content: bytes, mime: str) -> bytes:
    if mime == PDF_MIME:
        return run_converter(Conversion.RENDER_PDF_PAGE, content, 1, _THUMBNAIL_PIXEL_COUNT)
    return reencode_image(content, _THUMBNAIL_PIXEL_COUNT)


def render_page_image(pdf_content: bytes, page_number: int) -> bytes:
    return run_converter(Conversion.RENDER_PDF_PAGE, pdf_content, page_number, _PAGE_PIXEL_COUNT)
