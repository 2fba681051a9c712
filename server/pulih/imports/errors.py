"""Errors that refuse a whole file or a single row."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from pulih.enums import Locale
from pulih.fields.errors import FieldError
from pulih.web.translation import translate_message


class ImportFileError(Exception):
    """The whole file is refused."""

    def __init__(
        self, code: str, missing_column_names: Sequence[str] = (), /, **parameters: str | int
    ) -> None:
        super().__init__(f"import file refused: code={code}, parameters={parameters}")
        self.code = code
        self.missing_column_names = missing_column_names
        self.parameters = parameters

    def format_message(self, locale: Locale) -> str:
        columns = ", ".join(
            f"{translate_message(locale, f'imports.headings.{name}')} ({name})"
            for name in self.missing_column_names
        )
        key = f"imports.file_errors.{self.code}"
        return translate_message(locale, key, columns=columns, **self.parameters)


class RowError(Exception):
    """A row is invalid. `column_name` is None when no single cell is the cause."""

    def __init__(self, column_name: str | None, cause: FieldError) -> None:
        super().__init__(f"invalid row: column_name={column_name}, cause={cause}")
        self.column_name = column_name
        self.cause = cause


@contextmanager
def assign_errors_to_column(column_name: str) -> Iterator[None]:
    """Convert a FieldError raised in the block into a RowError for `column_name`."""
    try:
        yield
    except FieldError as error:
        raise RowError(column_name, error) from error
