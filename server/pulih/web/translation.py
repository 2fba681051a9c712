"""Message catalogs.

Each package keeps its text in `translations/<locale>.toml`. The files of one locale are merged
into a flat mapping from dotted key to `str.format` template.
"""

import tomllib
from collections.abc import Iterator, Mapping
from functools import cache
from pathlib import Path

from pulih.enums import Locale

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def translate_message(locale: Locale, key: str, /, **parameters: object) -> str:
    """Return the message for `key` with `parameters` substituted.

    A message with plural forms is stored as `<key>.one` and `<key>.other`, and the `count`
    parameter selects between them.
    """
    catalog = load_catalog(locale)
    if key not in catalog and "count" in parameters:
        key += ".one" if parameters["count"] == 1 else ".other"
    return catalog[key].format(**parameters)


def has_translation(locale: Locale, key: str) -> bool:
    return key in load_catalog(locale)


@cache
def load_catalog(locale: Locale) -> Mapping[str, str]:
    catalog: dict[str, str] = {}
    for path in sorted(PACKAGE_DIRECTORY.rglob(f"translations/{locale}.toml")):
        for key, message in _flatten_table(tomllib.loads(path.read_text(encoding="utf-8"))):
            if key in catalog:
                raise ValueError(f"translation key={key!r} in {path} is already defined")
            catalog[key] = message
    return catalog


def _flatten_table(table: Mapping[str, object], prefix: str = "") -> Iterator[tuple[str, str]]:
    for name, value in table.items():
        if isinstance(value, dict):
            yield from _flatten_table(value, f"{prefix}{name}.")
        else:
            yield f"{prefix}{name}", str(value)
