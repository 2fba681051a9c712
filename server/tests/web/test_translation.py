import re
from string import Formatter

import pytest

from pulih.enums import Locale
from pulih.web.translation import PACKAGE_DIRECTORY, load_catalog, translate_message

LITERAL_KEY_PATTERN = re.compile(r"""\bt\(\s*["']([\w.]+)["']\s*[,)]""")


def get_placeholders_by_key(locale):
    return {
        key: {(name, spec) for _, name, spec, _ in Formatter().parse(message) if name}
        for key, message in load_catalog(locale).items()
    }


def test_locales_have_identical_keys():
    assert load_catalog(Locale.MS).keys() == load_catalog(Locale.EN).keys()


def test_locales_have_identical_placeholders():
    assert get_placeholders_by_key(Locale.MS) == get_placeholders_by_key(Locale.EN)


def test_literal_keys_in_templates_are_defined():
    defined_keys = {key.removesuffix(".other") for key in load_catalog(Locale.EN)}

    used_keys = {
        key
        for path in PACKAGE_DIRECTORY.rglob("templates/*.*")
        for key in LITERAL_KEY_PATTERN.findall(path.read_text(encoding="utf-8"))
    }

    assert used_keys - defined_keys == set()


def test_unknown_key_raises():
    with pytest.raises(KeyError):
        translate_message(Locale.EN, "common.unknown")
