"""Runs a conversion in a subprocess with a timeout and a memory limit.

PDFium is not thread-safe and its input is untrusted, and decoding a large image takes more memory
than an API process may use.
"""

import json
import subprocess
import sys
from enum import StrEnum

from pulih.claims.documents.errors import InvalidDocumentError
from pulih.errors import InvalidDocumentReason

TIMEOUT_SECONDS = 10.0
INVALID_DOCUMENT_EXIT_CODE = 65


class Conversion(StrEnum):
    COUNT_PDF_PAGES = "count-pdf-pages"
    RENDER_PDF_PAGE = "render-pdf-page"
    REENCODE_IMAGE = "reencode-image"


def run_converter(conversion: Conversion, content: bytes, *arguments: int) -> bytes:
    """Block until the subprocess has converted `content`, and return its output."""
    command = [sys.executable, "-P", "-m", "pulih.claims.documents.converter_main", conversion]
    try:
        process = subprocess.run(
            [*command, *map(str, arguments)],
            input=content,
            stdout=subprocess.PIPE,
            timeout=TIMEOUT_SECONDS,
            check=False,
        )
    except subprocess.TimeoutExpired as error:
        raise InvalidDocumentError(
            InvalidDocumentReason.CORRUPT,
            f"{conversion} exceeded timeout_seconds={TIMEOUT_SECONDS}",
        ) from error
    if process.returncode == INVALID_DOCUMENT_EXIT_CODE:
        failure = json.loads(process.stdout)
        raise InvalidDocumentError(InvalidDocumentReason(failure["reason"]), failure["message"])
    if process.returncode != 0:
        raise InvalidDocumentError(
            InvalidDocumentReason.CORRUPT,
            f"{conversion} failed with exit_code={process.returncode}",
        )
    return process.stdout
