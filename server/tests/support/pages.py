"""Reads server-rendered pages."""

from bs4 import BeautifulSoup


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def get_texts(response, selector):
    return [_get_text(element) for element in parse_page(response).select(selector)]


def get_table_rows(response):
    rows = parse_page(response).select("tbody tr")
    return [[_get_text(cell) for cell in row.select("th, td")] for row in rows]


def get_form_values(response):
    """Return what a browser would submit for the page's main form, without the CSRF token."""
    values = {}
    for control in parse_page(response).select("form.form [name]:not([disabled])"):
        if control.name == "select":
            values[control["name"]] = (control.select_one("[selected]") or control.option)["value"]
        elif control["type"] not in ("checkbox", "radio") or control.has_attr("checked"):
            values[control["name"]] = control.get("value", "")
    values.pop("csrf_token", None)
    return values


def get_field_errors(response):
    errors = parse_page(response).select(".field-error")
    return {error["id"].removesuffix("-error"): _get_text(error) for error in errors}


def _get_text(element):
    return " ".join(element.get_text(" ").split())
