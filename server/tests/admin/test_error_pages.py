from unittest.mock import Mock
from uuid import UUID

import pytest

from pulih.limits import MAX_REQUEST_BODY_BYTES
from tests.support.clients import create_asgi_client
from tests.support.pages import get_texts


@pytest.mark.parametrize(
    ("url", "expected_status", "expected_title"),
    [
        ("/admin/unknown", 404, "Page not found"),
        (f"/admin/staff/{UUID(int=1)}", 404, "Page not found"),
        ("/admin/staff?page=0", 422, "That did not work"),
        ("/admin/allocations?year=99999999999", 422, "That did not work"),
    ],
)
async def test_error_is_a_page(admin_client, url, expected_status, expected_title):
    response = await admin_client.get(url)

    assert (response.status_code, get_texts(response, "h1")) == (expected_status, [expected_title])


async def test_oversized_form_is_a_page(admin_client):
    response = await admin_client.post("/admin/staff/new", {"name": "x" * MAX_REQUEST_BODY_BYTES})

    assert (response.status_code, get_texts(response, "h1")) == (413, ["Too much to send at once"])


async def test_unexpected_error_is_a_page(app, clock, monkeypatch):
    monkeypatch.setattr(clock, "get_current_time", Mock(side_effect=RuntimeError))

    async with create_asgi_client(app, raise_app_exceptions=False) as client:
        response = await client.get("/admin")

    assert (response.status_code, get_texts(response, "h1")) == (500, ["Something went wrong"])


async def test_error_outside_back_office_stays_json(client):
    response = await client.get("/administrators")

    assert response.json()["code"] == "not_found"
