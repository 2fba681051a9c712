"""Converts an audit entry's stored values to display text."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from pydantic import JsonValue

from pulih.enums import Locale
from pulih.money import format_amount
from pulih.web.formatting import format_date, format_number
from pulih.web.translation import has_translation, translate_message


@dataclass(frozen=True)
class FieldChange:
    name: str
    label: str
    old_text: str
    new_text: str


def describe_changes(
    before: Mapping[str, JsonValue], after: Mapping[str, JsonValue], locale: Locale
) -> list[FieldChange]:
    return [
        FieldChange(
            name=name,
            label=_translate_or_default(locale, f"audit.fields.{name}", name),
            old_text=_format_value(name, before.get(name), locale),
            new_text=_format_value(name, after.get(name), locale),
        )
        for name in {**before, **after}
    ]


def translate_value(field_name: str, value: str, locale: Locale) -> str:
    """Return the label of an enum value, or any other text unchanged."""
    return _translate_or_default(locale, f"audit.values.{field_name}.{value}", value)


def _format_value(name: str, value: JsonValue, locale: Locale) -> str:
    match value:
        case None:
            return ""
        case bool():
            return translate_message(locale, "common.yes" if value else "common.no")
        case list():
            return ", ".join(_format_value(name, item, locale) for item in value)
        case dict():
            return ", ".join(f"{key} {_format_value(name, value[key], locale)}" for key in value)
        case int() if name.endswith("_sen"):
            return format_amount(value)
        case int() if name.endswith("_count"):
            return format_number(value)
        case str() if name.endswith(("_date", "_on")):
            return format_date(date.fromisoformat(value), locale)
        case _:
            return translate_value(name, str(value), locale)


def _translate_or_default(locale: Locale, key: str, default: str) -> str:
    return translate_message(locale, key) if has_translation(locale, key) else default
