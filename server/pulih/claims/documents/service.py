"""Document rows. They change only under the lock of an editable claim."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.authentication import AuthenticatedUser
from pulih.claims import workflow
from pulih.claims.access import ClaimNotFoundError, can_read_claim, check_owner, lock_claim
from pulih.claims.models import Claim, ClaimDocument, ClaimEvent
from pulih.errors import DomainError, ErrorCode
from pulih.limits import MAX_DOCUMENTS_PER_CLAIM

IS_CURRENT_DOCUMENT = col(ClaimDocument.removed_at).is_(None)
DOCUMENT_ORDER = (col(ClaimDocument.kind), col(ClaimDocument.uploaded_at), col(ClaimDocument.id))

_SELECT_ALL_DOCUMENTS = select(ClaimDocument).where(ClaimDocument.claim_id == bindparam("claim_id"))
_SELECT_CURRENT_DOCUMENTS = _SELECT_ALL_DOCUMENTS.where(IS_CURRENT_DOCUMENT).order_by(
    *DOCUMENT_ORDER
)
_SELECT_CLAIM_WITH_DOCUMENTS = (
    select(Claim, ClaimDocument).outerjoin(ClaimDocument).where(Claim.id == bindparam("claim_id"))
)
_SELECT_DOCUMENT_WITH_CLAIM = (
    select(ClaimDocument, Claim).join(Claim).where(ClaimDocument.id == bindparam("document_id"))
)
_INSERT_DOCUMENT = (
    insert(ClaimDocument)
    .on_conflict_do_nothing(index_elements=["id"])
    .returning(col(ClaimDocument.id))
)


class DocumentNotFoundError(DomainError):
    """The single error for a missing document and for a document that the caller may not read."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_FOUND, "no document matches documentId")


async def list_documents(session: AsyncSession, claim_id: UUID) -> Sequence[ClaimDocument]:
    """Return the documents that are not removed: receipts first, then in upload order."""
    return (await session.exec(_SELECT_CURRENT_DOCUMENTS, params={"claim_id": claim_id})).all()


async def get_document(
    session: AsyncSession, user: AuthenticatedUser, document_id: UUID
) -> ClaimDocument:
    params = {"document_id": document_id}
    row = (await session.exec(_SELECT_DOCUMENT_WITH_CLAIM, params=params)).one_or_none()
    if row is None:
        raise DocumentNotFoundError
    document, claim = row
    if not can_read_claim(claim, user):
        raise DocumentNotFoundError
    return document


async def check_upload(
    session: AsyncSession, user: AuthenticatedUser, claim_id: UUID, document_id: UUID
) -> ClaimDocument | None:
    """Run the checks of `add_document` without its lock, before the file is processed.

    Returns the stored document if the upload is a replay.
    """
    rows = (await session.exec(_SELECT_CLAIM_WITH_DOCUMENTS, params={"claim_id": claim_id})).all()
    claim = next((claim for claim, _ in rows), None)
    if claim is None or not can_read_claim(claim, user):
        raise ClaimNotFoundError
    documents = [document for _, document in rows if document is not None]
    return _check_upload_rules(user, claim, documents, document_id)


async def add_document(
    session: AsyncSession, user: AuthenticatedUser, document: ClaimDocument
) -> ClaimDocument:
    """Insert `document` and return it, or return the stored document for a replay."""
    claim = await lock_claim(session, user, document.claim_id)
    documents = (await session.exec(_SELECT_ALL_DOCUMENTS, params={"claim_id": claim.id})).all()
    if stored_document := _check_upload_rules(user, claim, documents, document.id):
        return stored_document
    result = await session.exec(_INSERT_DOCUMENT, params=document.model_dump())
    if result.one_or_none() is None:
        message = f"id={document.id} is already in use"
        raise DomainError(ErrorCode.VALIDATION_FAILED, message, {"id": message})
    return document


async def remove_document(
    session: AsyncSession, user: AuthenticatedUser, document_id: UUID, now: datetime
) -> ClaimDocument | None:
    """Remove a document from its claim.

    Returns it if it was never submitted, so that the caller deletes its files after commit.
    """
    document = await get_document(session, user, document_id)
    claim = await lock_claim(session, user, document.claim_id)
    if all(current.id != document_id for current in await list_documents(session, claim.id)):
        raise DocumentNotFoundError
    check_owner(claim, user)
    workflow.check_editable(claim.status)
    if await _was_submitted(session, document):
        document.removed_at = now
        return None
    await session.delete(document)
    return document


def _check_upload_rules(
    user: AuthenticatedUser, claim: Claim, documents: Sequence[ClaimDocument], document_id: UUID
) -> ClaimDocument | None:
    check_owner(claim, user)
    for document in documents:
        if document.id == document_id:
            return document
    workflow.check_editable(claim.status)
    if sum(document.removed_at is None for document in documents) >= MAX_DOCUMENTS_PER_CLAIM:
        raise DomainError(
            ErrorCode.TOO_MANY_DOCUMENTS,
            f"claim_id={claim.id} already has {MAX_DOCUMENTS_PER_CLAIM} documents",
        )
    return None


async def _was_submitted(session: AsyncSession, document: ClaimDocument) -> bool:
    statement = select(ClaimEvent.id).where(
        ClaimEvent.claim_id == document.claim_id,
        col(ClaimEvent.snapshot).contains({"documentIds": [str(document.id)]}),
    )
    return (await session.exec(statement)).first() is not None
