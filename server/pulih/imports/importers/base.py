"""The interface that each kind of import implements."""

from abc import ABC, abstractmethod
from collections.abc import Hashable, Sequence
from dataclasses import dataclass
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from pulih.audit.models import AuditAction
from pulih.fields.errors import FieldError
from pulih.imports.columns import Column
from pulih.imports.errors import RowError
from pulih.imports.rows import ParsedRow

# A dataclass with the ids and the importable fields of one stored record.
RecordT = TypeVar("RecordT")


@dataclass(frozen=True, slots=True)
class Change(Generic[RecordT]):
    # None for a new record.
    before: RecordT | None
    after: RecordT
    # The label and the id under which the audit log lists the record.
    subject: str
    subject_id: UUID

    def diff_fields(self) -> tuple[dict[str, object], dict[str, object]]:
        """Return the old and the new values of the fields that differ, without ids."""
        old_values = {} if self.before is None else vars(self.before)
        new_values = {
            name: value
            for name, value in vars(self.after).items()
            if value != old_values.get(name) and not isinstance(value, UUID)
        }
        return {name: old_values[name] for name in new_values if name in old_values}, new_values


class Importer(ABC, Generic[RecordT]):
    """Imports one file: `load_records`, `plan_row` for each row, then `write_changes`."""

    created_action: ClassVar[AuditAction]
    updated_action: ClassVar[AuditAction]

    def __init__(self, columns: Sequence[Column]) -> None:
        self.columns = columns

    @abstractmethod
    async def load_records(
        self, session: AsyncSession, rows: Sequence[ParsedRow], *, for_update: bool
    ) -> None:
        """Load the stored records that `rows` refer to. `for_update` locks them until commit."""

    @abstractmethod
    def plan_row(self, row: ParsedRow) -> Change[RecordT]:
        """Return the record before and after `row`, or raise RowError."""

    @abstractmethod
    async def write_changes(
        self, session: AsyncSession, changes: Sequence[Change[RecordT]]
    ) -> None:
        """Write one batch of new and changed records."""


class DuplicateDetector:
    """Refuses a row whose key an earlier row of the file has."""

    def __init__(self, column_name: str, translation_key: str) -> None:
        self._column_name = column_name
        self._translation_key = translation_key
        self._row_numbers_by_key: dict[Hashable, int] = {}

    def register_key(self, key: Hashable, row: ParsedRow) -> None:
        first_row_number = self._row_numbers_by_key.setdefault(key, row.source.number)
        if first_row_number != row.source.number:
            cause = FieldError(self._translation_key, row_number=first_row_number)
            raise RowError(self._column_name, cause)


def select_record_fields(record_class: type, model: type[SQLModel]) -> Select[*tuple[Any, ...]]:
    """Select the model's columns in the order of the record's fields.

    Rows load several times faster than model instances.
    """
    return Select(*(getattr(model, name) for name in record_class.__annotations__))


def partition_records(changes: Sequence[Change[RecordT]]) -> tuple[list[RecordT], list[RecordT]]:
    """Return the records to insert and the records to update."""
    return (
        [change.after for change in changes if change.before is None],
        [change.after for change in changes if change.before is not None],
    )
