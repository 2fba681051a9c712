"""Keeps a stale edit form from undoing changes that were saved after it was loaded.

Each field has a hidden copy of its initial text, which makes a submission a three-way merge of
the initial, the submitted and the stored values. The caller locks the record before reading it.
"""

from collections.abc import Mapping

from pulih.admin.audit.changes import translate_value
from pulih.admin.forms import INITIAL_PREFIX, format_field_value
from pulih.enums import Locale
from pulih.fields.errors import FieldError
from pulih.fields.inputs import InvalidInputError


def build_form_values(stored_values: Mapping[str, object]) -> dict[str, str]:
    """Return each field's text together with its hidden copy."""
    return {
        f"{prefix}{name}": format_field_value(value)
        for name, value in stored_values.items()
        for prefix in ("", INITIAL_PREFIX)
    }


def merge_form_values(
    submitted_values: Mapping[str, str], stored_values: Mapping[str, object]
) -> dict[str, str]:
    """Return the submitted text of the edited fields, and the stored value of the others."""
    edited_values = _select_edited_values(submitted_values, stored_values)
    return {**submitted_values, **build_form_values(stored_values), **edited_values}


def check_no_conflicts(
    submitted_values: Mapping[str, str], stored_values: Mapping[str, object], locale: Locale
) -> None:
    """Raise InvalidInputError for each edited field that someone else changed differently."""
    errors_by_field = {}
    for name, submitted_text in _select_edited_values(submitted_values, stored_values).items():
        stored_text = format_field_value(stored_values[name])
        initial_text = submitted_values.get(INITIAL_PREFIX + name, stored_text)
        if stored_text not in (initial_text, submitted_text):
            key = "admin.conflict.changed" if stored_text else "admin.conflict.cleared"
            label = translate_value(name, stored_text, locale)
            errors_by_field[name] = FieldError(key, value=label)
    if errors_by_field:
        raise InvalidInputError(errors_by_field)


def _select_edited_values(
    submitted_values: Mapping[str, str], stored_values: Mapping[str, object]
) -> dict[str, str]:
    # A browser omits an unchecked checkbox.
    texts = {name: submitted_values.get(name, "") for name in stored_values}
    return {
        name: text
        for name, text in texts.items()
        if text != submitted_values.get(INITIAL_PREFIX + name)
    }
