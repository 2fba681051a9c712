"""Groups of fields that are validated together, as in one form."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import Annotated, Self, TypeVar

from pydantic import BaseModel, PlainValidator, ValidationError

from pulih.fields.errors import FieldError
from pulih.fields.text import clean_text

ValueT = TypeVar("ValueT")

# A browser sends a checkbox only when it is checked.
Checkbox = Annotated[bool, PlainValidator(bool)]


class InvalidInputError(ValueError):
    def __init__(self, errors_by_field: Mapping[str, FieldError]) -> None:
        super().__init__(f"invalid fields: {', '.join(errors_by_field)}")
        self.errors_by_field = errors_by_field


class InputModel(BaseModel):
    """A subclass annotates each field with the rule that parses its text."""

    @classmethod
    def parse_values(cls, values: Mapping[str, str], **context: object) -> Self:
        """Parse `values`, or raise InvalidInputError with every invalid field."""
        texts = {name: values.get(name, "") for name in cls.model_fields}
        try:
            return cls.model_validate(texts, context=context)
        except ValidationError as error:
            # Only an enum field has no rule, and therefore no FieldError, of its own.
            choice_error = FieldError("common.choice_required")
            raise InvalidInputError(
                {
                    str(detail["loc"][0]): detail.get("ctx", {}).get("error", choice_error)
                    for detail in error.errors()
                }
            ) from error


def allow_blank(parse_value: Callable[[str], ValueT]) -> Callable[[str], ValueT | None]:
    return lambda text: parse_value(text) if clean_text(text) else None


@contextmanager
def assign_errors_to_field(field_name: str) -> Iterator[None]:
    """Convert a FieldError raised in the block to an InvalidInputError for `field_name`."""
    try:
        yield
    except FieldError as error:
        raise InvalidInputError({field_name: error}) from error
