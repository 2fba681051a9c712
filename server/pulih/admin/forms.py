"""The text and errors that a form displays."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request

from pulih.enums import Locale
from pulih.fields.errors import FieldError
from pulih.web.translation import translate


@dataclass(frozen=True)
class FormState:
    """`values` holds the stored values at first, and the typed text after a refusal."""

    values: Mapping[str, object] = field(default_factory=dict)
    errors: Mapping[str, FieldError] = field(default_factory=dict)

    def get_value(self, name: str) -> object:
        return self.values.get(name, "")

    def describe_error(self, name: str, locale: Locale) -> str | None:
        error = self.errors.get(name)
        return translate(locale, error.translation_key, **error.parameters) if error else None


async def read_form_values(request: Request) -> dict[str, str]:
    form = await request.form()
    return {name: value for name, value in form.items() if isinstance(value, str)}


FormValues = Annotated[dict[str, str], Depends(read_form_values)]
