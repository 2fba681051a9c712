"""The converter subprocess: reads a document from stdin and writes the result to stdout."""

import json
import resource
import sys

from pulih.claims.documents.converter import INVALID_DOCUMENT_EXIT_CODE, Conversion
from pulih.claims.documents.errors import InvalidDocumentError
from pulih.claims.documents.images import reencode_image
from pulih.claims.documents.pdf import count_pdf_pages, render_pdf_page

_MEMORY_LIMIT_BYTES = 400_000_000


def convert_document(conversion: Conversion, content: bytes, arguments: list[int]) -> bytes:
    match conversion:
        case Conversion.COUNT_PDF_PAGES:
            return str(count_pdf_pages(content)).encode()
        case Conversion.RENDER_PDF_PAGE:
            return render_pdf_page(content, *arguments)
        case Conversion.REENCODE_IMAGE:
            return reencode_image(content, *arguments)


def main() -> int:
    # A core dump would hold the document.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS refuses to lower RLIMIT_AS.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (_MEMORY_LIMIT_BYTES, _MEMORY_LIMIT_BYTES))
    conversion = Conversion(sys.argv[1])
    arguments = [int(argument) for argument in sys.argv[2:]]
    try:
        output = convert_document(conversion, sys.stdin.buffer.read(), arguments)
    except InvalidDocumentError as error:
        json.dump({"reason": error.reason, "message": error.message}, sys.stdout)
        return INVALID_DOCUMENT_EXIT_CODE
    sys.stdout.buffer.write(output)
    return 0


if __name__ == "__main__":
    sys.exit(main())
