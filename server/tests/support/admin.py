"""Drives the back office as a signed-in browser."""

from dataclasses import dataclass

import httpx

from tests.support.accounts import PASSWORD
from tests.support.pages import get_form_values, parse_page


@dataclass
class AdminClient:
    """Follows redirects and adds the CSRF token to every form."""

    http_client: httpx.AsyncClient
    csrf_token: str

    async def get(self, url, **params):
        return await self.http_client.get(url, params=params or None, follow_redirects=True)

    async def post(self, url, data=None, files=None):
        data = {"csrf_token": self.csrf_token, **(data or {})}
        return await self.http_client.post(url, data=data, files=files, follow_redirects=True)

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
