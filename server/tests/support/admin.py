"""Drives the back office as a signed-in browser, and reads its pages."""

from dataclasses import dataclass

import httpx
from bs4 import BeautifulSoup
from sqlmodel import select

from pulih.audit.models import AuditEntry
from tests.support.accounts import PASSWORD


@dataclass
class AdminClient:
    """Follows redirects and adds the CSRF token to every form."""

    http_client: httpx.AsyncClient
    csrf_token: str

    async def get(self, url, **params):
        return await self.http_client.get(url, params=params or None, follow_redirects=True)

    async def post(self, url, data=None, **options):
        data = {"csrf_token": self.csrf_token, **(data or {})}
        return await self.http_client.post(url, data=data, **{"follow_redirects": True} | options)

    async def submit_form(self, url, **changes):
        """Load the form at `url` and submit it with `changes`. None clears a checkbox."""
        values = get_form_values(await self.get(url)) | changes
        return await self.post(url, {name: value for name, value in values.items() if value})


async def load_csrf_token(client):
    response = await client.get("/admin/sign-in")
    return parse_page(response).select_one("[name=csrf_token]")["value"]


async def submit_sign_in_form(client, email, password=PASSWORD, **params):
    data = {"csrf_token": await load_csrf_token(client), "email": email, "password": password}
    return await client.post("/admin/sign-in", data=data, params=params)


async def sign_in_administrator(client, account):
    await submit_sign_in_form(client, account.user.email)
    return AdminClient(client, await load_csrf_token(client))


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


async def list_audit_entries(session):
    return (await session.exec(select(AuditEntry).order_by(AuditEntry.at))).all()


def _get_text(element):
    return " ".join(element.get_text(" ").split())
