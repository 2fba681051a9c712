"""The description of one column of an import file."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Final

from pulih.fields.text import parse_member_no

KEEP_STORED_VALUE: Final = object()
# The keys of a template's example rows, which an import refuses.
EXAMPLE_KEYS = ("EXAMPLE-1", "EXAMPLE-2")


@dataclass(frozen=True)
class Column:
    # The heading in the template.
    name: str
    # Raises FieldError for an invalid cell.
    parse_cell: Callable[[str], object]
    # Other accepted headings, separated by commas.
    headings: str
    # Headings such as "Status" that count only when the file has none of the specific ones.
    generic_headings: str = ""
    # If set, the only words that a heading may add to the accepted ones, separated by commas.
    heading_qualifiers: str | None = None
    is_required: bool = False
    # What a blank cell means in an optional column.
    blank_value: object = None
    is_date: bool = False
    is_amount: bool = False


MEMBER_NO_COLUMN = Column(
    "member_no",
    parse_member_no,
    headings="""
        member number, member id, staff no, staff number, staff id, employee no, employee number,
        employee id, employee code, emp no, emp id, no staf, nombor staf, id staf, no staff,
        no pekerja, nombor pekerja, id pekerja, no kakitangan, nombor kakitangan, id kakitangan,
        no ahli, nombor ahli, no anggota, no gaji, nombor gaji
    """,
    is_required=True,
)
