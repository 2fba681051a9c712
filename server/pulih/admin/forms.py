"""The text and errors that a form displays."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from typing import Annotated

from fastapi import Depends, Request

from pulih.enums import Locale
from pulih.fields.errors import FieldError
from pulih.money import format_amount
from pulih.web.translation import translate_message

INITIAL_PREFIX = "initial_"


@dataclass(frozen=True)
class FormState:
    """`values` holds the stored values at first, and the typed text after a refusal."""

    values: Mapping[str, object] = field(default_factory=dict)
    errors: Mapping[str, FieldError] = field(default_factory=dict)

    def get_value(self, name: str) -> str:
        return format_field_value(self.values.get(name))

    def list_hidden_names(self) -> list[str]:
        return [name for name in self.values if name.startswith(INITIAL_PREFIX)]

    def describe_error(self, name: str, locale: Locale) -> str | None:
        error = self.errors.get(name)
        return (
            translate_message(locale, error.translation_key, **error.parameters) if error else None
        )


async def read_form_values(request: Request) -> dict[str, str]:
    form = await request.form()
    return {name: value for name, value in form.items() if isinstance(value, str)}


FormValues = Annotated[dict[str, str], Depends(read_form_values)]


def format_field_value(value: object) -> str:
    """Return the text that a browser submits for a control that displays `value`."""
    match value:
        case None | False:
            return ""
        case True:
            return "on"
        # Dates are typed as text: a native date input follows the browser's month-first locale.
        case date():
            return f"{value:%d/%m/%Y}"
        case _:
            return str(value)


def format_amount_input(amount_sen: int) -> str:
    """Format an amount for a field that displays the currency as its prefix."""
    return format_amount(amount_sen).removeprefix("RM")
