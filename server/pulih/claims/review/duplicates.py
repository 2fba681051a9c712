"""Possible duplicates: claims that share a receipt file, or a patient, date and amount.

A claim has fingerprints from its submission until it is cancelled or rejected.
"""

import hashlib
import re
import unicodedata
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import bindparam, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.authentication import AuthenticatedUser
from pulih.claims.access import can_read_claim, is_claim_owner
from pulih.claims.enums import DuplicateReason
from pulih.claims.models import Claim, ClaimDocument, ClaimFingerprint
from pulih.claims.review.schemas import PossibleDuplicateResponse
from pulih.members.models import Dependant

MAX_LISTED_DUPLICATES = 10

# Two parents' records often abbreviate the patronymic connector differently.
_PATRONYMIC_CONNECTOR = re.compile(r"\s(bin|binti|binte|b|bt|bte|bti|a/[lp]|[sd]/o|anak|ak)[.\s]")

_matching_fingerprint = aliased(ClaimFingerprint)

# A correlated subquery for a statement that selects from `Claim`.
HAS_POSSIBLE_DUPLICATE = (
    select(ClaimFingerprint.digest)
    .join(_matching_fingerprint, col(_matching_fingerprint.digest) == ClaimFingerprint.digest)
    .where(ClaimFingerprint.claim_id == Claim.id, _matching_fingerprint.claim_id != Claim.id)
    .exists()
)
_SELECT_DUPLICATES = (
    select(ClaimFingerprint.reason, Claim)
    .select_from(ClaimFingerprint)
    .join(_matching_fingerprint, col(_matching_fingerprint.digest) == ClaimFingerprint.digest)
    .join(Claim, col(Claim.id) == _matching_fingerprint.claim_id)
    .where(
        ClaimFingerprint.claim_id == bindparam("claim_id"),
        _matching_fingerprint.claim_id != bindparam("claim_id"),
    )
    # Two claims can share several fingerprints, which must count once toward the limit.
    .distinct()
    .order_by(col(ClaimFingerprint.reason), col(Claim.reference_no))
    .limit(MAX_LISTED_DUPLICATES)
)


def normalize_name(name: str) -> str:
    """Drop letter case, accents, spacing, punctuation and connectors such as binti or a/l."""
    folded_name = unicodedata.normalize("NFKD", name).casefold()
    return "".join(filter(str.isalnum, _PATRONYMIC_CONNECTOR.sub("", folded_name)))


def add_fingerprints(
    session: AsyncSession,
    claim: Claim,
    patient: Dependant | None,
    receipts: Sequence[ClaimDocument],
) -> None:
    reason_by_digest = {
        bytes.fromhex(receipt.sha256): DuplicateReason.SAME_RECEIPT for receipt in receipts
    }
    for patient_key in _list_patient_keys(claim, patient):
        reason_by_digest[_hash_treatment(claim, patient_key)] = DuplicateReason.SAME_TREATMENT
    session.add_all(
        ClaimFingerprint(claim_id=claim.id, digest=digest, reason=reason)
        for digest, reason in reason_by_digest.items()
    )


async def delete_fingerprints(session: AsyncSession, claim_id: UUID) -> None:
    await session.exec(delete(ClaimFingerprint).where(col(ClaimFingerprint.claim_id) == claim_id))


async def list_possible_duplicates(
    session: AsyncSession, user: AuthenticatedUser, claim: Claim
) -> list[PossibleDuplicateResponse]:
    """Return nothing to the owner, who must not learn of another member's claim."""
    if is_claim_owner(claim, user):
        return []
    duplicates = []
    for reason, other_claim in await session.exec(
        _SELECT_DUPLICATES, params={"claim_id": claim.id}
    ):
        duplicate = PossibleDuplicateResponse(reason=reason)
        if can_read_claim(other_claim, user):
            duplicate.claim_id = other_claim.id
            duplicate.reference_no = other_claim.reference_no
        if duplicate not in duplicates:
            duplicates.append(duplicate)
    return duplicates


def _list_patient_keys(claim: Claim, patient: Dependant | None) -> list[str]:
    if patient is None:
        return [str(claim.member_id)]
    # A child registered under both parents has two ids, but one name and birth date.
    # A dependant whose name or birth date is corrected keeps the id.
    return [f"{normalize_name(patient.name)}|{patient.birth_date}", str(patient.id)]


def _hash_treatment(claim: Claim, patient_key: str) -> bytes:
    treatment_key = f"{patient_key}|{claim.treatment_date}|{claim.claimed_sen}"
    return hashlib.sha256(treatment_key.encode()).digest()
