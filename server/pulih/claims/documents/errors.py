from pulih.errors import DomainError, ErrorCode, InvalidDocumentReason


class InvalidDocumentError(DomainError):
    def __init__(self, reason: InvalidDocumentReason, message: str) -> None:
        super().__init__(ErrorCode.INVALID_DOCUMENT, message, reason=reason)
