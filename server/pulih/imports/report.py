"""What an import would do, or did."""

from datetime import date

from pydantic import BaseModel, JsonValue

# The counts always cover the whole file; only the lists are truncated.
MAX_LISTED_PROBLEM_COUNT = 5000
MAX_LISTED_CHANGE_COUNT = 1000


class RowProblem(BaseModel):
    row_number: int
    # As the file spells it. Empty when no single cell is the cause.
    heading: str
    value: str
    translation_key: str
    parameters: dict[str, str | int]


class RowChange(BaseModel):
    """The fields that a row sets or changes. `before` is empty for a new record."""

    row_number: int
    subject: str
    before: dict[str, JsonValue]
    after: dict[str, JsonValue]


class DateExample(BaseModel):
    """How a date was read whose day and month are both 12 or less."""

    row_number: int
    # None for a workbook's date cell.
    text: str | None
    parsed_date: date


class RowCounts(BaseModel):
    new_count: int = 0
    changed_count: int = 0
    unchanged_count: int = 0
    invalid_count: int = 0

    @property
    def write_count(self) -> int:
        return self.new_count + self.changed_count

    @property
    def valid_count(self) -> int:
        return self.write_count + self.unchanged_count

    @property
    def total_count(self) -> int:
        return self.valid_count + self.invalid_count


class ImportReport(BaseModel):
    sheet_name: str | None
    heading_row_number: int
    ignored_headings: list[str]
    ignored_row_numbers: list[int]
    date_examples: list[DateExample] = []
    counts: RowCounts = RowCounts()
    # A row can have several problems.
    problem_count: int = 0
    problems: list[RowProblem] = []
    new_rows: list[RowChange] = []
    changed_rows: list[RowChange] = []
