from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.audit.models import AuditAction, AuditEntry


def record_change(
    session: AsyncSession,
    *,
    actor_user_id: UUID | None,
    action: AuditAction,
    subject: str,
    subject_id: UUID | None = None,
    before: Mapping[str, object] | None = None,
    after: Mapping[str, object] | None = None,
    now: datetime,
) -> None:
    """Add an entry to the transaction that makes the change.

    Fields that are equal in `before` and `after` are omitted, and an update in which all are
    equal is not recorded. A field whose name ends in `_sen` is displayed as an amount.
    """
    before, after = before or {}, after or {}
    if before and before == after:
        return
    session.add(
        AuditEntry(
            at=now,
            actor_user_id=actor_user_id,
            action=action,
            subject=subject,
            subject_id=subject_id,
            before=to_jsonable_python(_omit_equal_fields(before, after)),
            after=to_jsonable_python(_omit_equal_fields(after, before)),
        )
    )


def format_staff_subject(name: str, member_no: str) -> str:
    return f"{name} ({member_no})"


def _omit_equal_fields(
    values: Mapping[str, object], other_values: Mapping[str, object]
) -> dict[str, object]:
    return {name: value for name, value in values.items() if value != other_values.get(name)}
