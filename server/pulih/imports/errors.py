"""Errors that refuse a whole file or a single row."""

from collections.abc import Iterator
from contextlib import contextmanager

from pulih.fields.errors import FieldError


class ImportFileError(Exception):
    """The whole file is refused. Users see `translate(locale, translation_key, **parameters)`."""

    def __init__(self, code: str, **parameters: str | int) -> None:
        super().__init__(f"import file refused: code={code}, parameters={parameters}")
        self.code = code
        self.translation_key = f"imports.file_errors.{code}"
        self.parameters = parameters


class RowError(Exception):
    """A row is invalid. `column_name` is None when no single cell is the cause."""

    def __init__(self, column_name: str | None, cause: FieldError) -> None:
        super().__init__(f"invalid row: column_name={column_name}, cause={cause}")
        self.column_name = column_name
        self.cause = cause


@contextmanager
def attribute_errors_to(column_name: str) -> Iterator[None]:
    """Convert a FieldError raised in the block into a RowError for `column_name`."""
    try:
        yield
    except FieldError as error:
        raise RowError(column_name, error) from error
