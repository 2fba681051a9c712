"""What a member changed between the last two submissions of a claim."""

from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.claims.enums import ClaimAction
from pulih.claims.models import ClaimDocument, ClaimEvent
from pulih.claims.review.schemas import ClaimField, FieldChangeResponse, ResubmissionResponse
from pulih.claims.snapshots import SubmissionSnapshot


async def describe_resubmission(
    session: AsyncSession, events: Sequence[ClaimEvent]
) -> ResubmissionResponse | None:
    """Return None unless `events`, in version order, hold at least two submissions."""
    submit_indexes = [
        index for index, event in enumerate(events) if event.action is ClaimAction.SUBMIT
    ]
    if len(submit_indexes) < 2:
        return None
    old_index, new_index = submit_indexes[-2:]
    old = SubmissionSnapshot.model_validate(events[old_index].snapshot)
    new = SubmissionSnapshot.model_validate(events[new_index].snapshot)
    statement = (
        select(ClaimDocument)
        .where(col(ClaimDocument.id).in_(set(old.document_ids) ^ set(new.document_ids)))
        .order_by(col(ClaimDocument.uploaded_at), col(ClaimDocument.id))
    )
    documents = (await session.exec(statement)).all()
    return ResubmissionResponse(
        # Only a return leads to a status that allows a second submit.
        return_comment=events[new_index - 1].comment,
        field_changes=_list_field_changes(old, new),
        added_documents=[document for document in documents if document.id in new.document_ids],
        removed_documents=[document for document in documents if document.id in old.document_ids],
    )


def _list_field_changes(
    old: SubmissionSnapshot, new: SubmissionSnapshot
) -> list[FieldChangeResponse]:
    old_values, new_values = _format_fields(old), _format_fields(new)
    if old.patient_id == new.patient_id:
        # An administrator's correction of the dependant's name is not the member's change.
        old_values[ClaimField.PATIENT] = new.patient_name
    return [
        FieldChangeResponse(field=field, old_value=old_values[field], new_value=new_values[field])
        for field in ClaimField
        if old_values[field] != new_values[field]
    ]


def _format_fields(snapshot: SubmissionSnapshot) -> dict[ClaimField, str | None]:
    return {
        ClaimField.PATIENT: snapshot.patient_name,
        ClaimField.TREATMENT_DATE: snapshot.treatment_date.isoformat(),
        ClaimField.PROVIDER_NAME: snapshot.provider_name,
        ClaimField.PROVIDER_ADDRESS: snapshot.provider_address,
        ClaimField.CATEGORY: snapshot.category.value,
        ClaimField.CLAIMED_SEN: str(snapshot.claimed_sen),
        ClaimField.NOTES: snapshot.notes,
    }
