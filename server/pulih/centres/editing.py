"""An administrator's changes to one centre."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import PlainValidator, ValidationInfo, field_validator
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction
from pulih.audit.service import record_change
from pulih.centres import fields
from pulih.centres.models import CentreType, TreatmentCentre
from pulih.database import select_advisory_lock
from pulih.errors import DomainError, ErrorCode
from pulih.fields.errors import FieldError
from pulih.fields.inputs import Checkbox, InputModel, InvalidInputError, allow_blank


class CentreInput(InputModel):
    name: Annotated[str, PlainValidator(fields.parse_centre_name)]
    centre_code: Annotated[str | None, PlainValidator(allow_blank(fields.parse_centre_code))]
    type: CentreType
    is_panel: Checkbox
    lat: Annotated[float, PlainValidator(fields.parse_latitude)]
    lng: Annotated[float, PlainValidator(fields.parse_longitude)]
    address: Annotated[str | None, PlainValidator(allow_blank(fields.parse_address))]
    town: Annotated[str | None, PlainValidator(allow_blank(fields.parse_locality))]
    district: Annotated[str | None, PlainValidator(allow_blank(fields.parse_locality))]
    postcode: Annotated[str | None, PlainValidator(allow_blank(fields.parse_postcode))]
    state: Annotated[str | None, PlainValidator(allow_blank(fields.parse_state))]
    phone: Annotated[str | None, PlainValidator(allow_blank(fields.parse_phone))]
    hours: Annotated[str | None, PlainValidator(allow_blank(fields.parse_hours))]

    @field_validator("lng")
    @classmethod
    def check_position(cls, lng: float, info: ValidationInfo) -> float:
        if "lat" in info.data:
            fields.check_position(info.data["lat"], lng)
        return lng


async def get_centre(
    session: AsyncSession, centre_id: UUID, *, for_update: bool = False
) -> TreatmentCentre:
    centre = await session.get(TreatmentCentre, centre_id, with_for_update=for_update)
    if centre is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"no centre has centre_id={centre_id}")
    return centre


def get_editable_values(centre: TreatmentCentre) -> dict[str, object]:
    return centre.model_dump(include=set(CentreInput.model_fields))


async def create_centre(
    session: AsyncSession, values: CentreInput, actor_user_id: UUID, now: datetime
) -> TreatmentCentre:
    centre = TreatmentCentre(**values.model_dump())
    await _check_unique_key(session, centre.id, values)
    session.add(centre)
    record_change(
        session,
        actor_user_id=actor_user_id,
        action=AuditAction.CENTRE_CREATED,
        subject=centre.name,
        subject_id=centre.id,
        after=values.model_dump(),
        now=now,
    )
    return centre


async def update_centre(
    session: AsyncSession,
    centre: TreatmentCentre,
    values: CentreInput,
    actor_user_id: UUID,
    now: datetime,
) -> None:
    await _check_unique_key(session, centre.id, values)
    record_change(
        session,
        actor_user_id=actor_user_id,
        action=AuditAction.CENTRE_UPDATED,
        subject=values.name,
        subject_id=centre.id,
        before=get_editable_values(centre),
        after=values.model_dump(),
        now=now,
    )
    centre.sqlmodel_update(values.model_dump())


async def delete_centre(
    session: AsyncSession, centre: TreatmentCentre, actor_user_id: UUID, now: datetime
) -> None:
    await session.delete(centre)
    record_change(
        session,
        actor_user_id=actor_user_id,
        action=AuditAction.CENTRE_DELETED,
        subject=centre.name,
        subject_id=centre.id,
        before=get_editable_values(centre),
        now=now,
    )


async def _check_unique_key(session: AsyncSession, centre_id: UUID, values: CentreInput) -> None:
    """An import identifies a centre by its code, or without one by its name and postcode."""
    # The lock makes a race between two forms end in a field error.
    await session.exec(select_advisory_lock("pulih.centres"))
    other_centres = select(TreatmentCentre.name).where(TreatmentCentre.id != centre_id)
    if values.centre_code:
        field_name = "centre_code"
        statement = other_centres.where(TreatmentCentre.centre_code == values.centre_code)
    else:
        field_name = "name"
        statement = other_centres.where(
            func.lower(TreatmentCentre.name) == func.lower(values.name),
            col(TreatmentCentre.postcode).is_not_distinct_from(values.postcode),
        )
    if other_name := (await session.exec(statement)).first():
        error = FieldError(f"centres.errors.duplicate_{field_name}", name=other_name)
        raise InvalidInputError({field_name: error})
