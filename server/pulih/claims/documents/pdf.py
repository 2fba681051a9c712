"""Blocking PDFium operations. Only the converter subprocess imports this module."""

import math

import pypdfium2
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from pulih.claims.documents.errors import InvalidDocumentError
from pulih.claims.documents.images import encode_jpeg
from pulih.errors import InvalidDocumentReason
from pulih.limits import MAX_PDF_PAGE_COUNT

_PROBE_PIXEL_COUNT = 4096


def count_pdf_pages(content: bytes) -> int:
    """Return the page count of a PDF whose pages all load and whose first page renders."""
    with _open_pdf(content) as pdf:
        page_count = len(pdf)
        if page_count > MAX_PDF_PAGE_COUNT:
            raise InvalidDocumentError(
                InvalidDocumentReason.TOO_MANY_PAGES,
                f"page_count={page_count} exceeds {MAX_PDF_PAGE_COUNT}",
            )
        for page in pdf:
            page.close()
        _render_page(pdf[0], _PROBE_PIXEL_COUNT)
    return page_count


def render_pdf_page(content: bytes, page_number: int, pixel_count: int) -> bytes:
    with _open_pdf(content) as pdf:
        return _render_page(pdf[page_number - 1], pixel_count)


def _render_page(page: pypdfium2.PdfPage, pixel_count: int) -> bytes:
    width, height = page.get_size()
    bitmap = page.render(scale=math.sqrt(pixel_count / (width * height)))
    return encode_jpeg(bitmap.to_pil())


def _open_pdf(content: bytes) -> pypdfium2.PdfDocument:
    # PDFium repairs some truncated files silently and shows their missing pages as blank.
    _, end_marker, trailing_content = content.rpartition(b"%%EOF")
    if not end_marker or b" 0 obj" in trailing_content:
        raise InvalidDocumentError(InvalidDocumentReason.CORRUPT, "the PDF is truncated")
    try:
        pdf = pypdfium2.PdfDocument(content)
    except pypdfium2.PdfiumError as error:
        if error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            raise InvalidDocumentError(
                InvalidDocumentReason.PASSWORD_PROTECTED, "the PDF is password-protected"
            ) from error
        raise InvalidDocumentError(InvalidDocumentReason.CORRUPT, "the PDF is corrupt") from error
    # Without this, the values of a filled-in form are not drawn.
    pdf.init_forms()
    return pdf
