import asyncio

import pytest
from sqlmodel import select

from pulih.centres.models import TreatmentCentre
from tests.support.audit import list_audit_entries
from tests.support.pages import get_field_errors, get_texts

NEW_URL = "/admin/centres/new"
CENTRE_VALUES = {
    "name": "Klinik Seri Mawar",
    "centre_code": "k1",
    "type": "clinic",
    "lat": "5.3650",
    "lng": "100.5618",
    "postcode": "9300",
    "town": "Kulim",
}


@pytest.fixture
async def centre_url(admin_client, session):
    await admin_client.post(NEW_URL, CENTRE_VALUES)
    return f"/admin/centres/{(await session.exec(select(TreatmentCentre.id))).one()}"


async def test_edited_centre_is_found_by_app_search(admin_client, client, member, centre_url):
    await admin_client.submit_form(centre_url, town="Baling")

    response = await client.get("/centres", params={"q": "baling"}, headers=member.headers)

    assert [centre["postcode"] for centre in response.json()["items"]] == ["09300"]


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"centre_code": "K1"}, ["centre_code"]),
        ({"centre_code": "", "name": "KLINIK SERI MAWAR"}, ["name"]),
        ({"lat": "100.5618", "lng": "5.3650"}, ["lat", "lng"]),
        ({"lat": "5", "lng": "107"}, ["lng"]),
        ({"type": "", "postcode": "abc"}, ["type", "postcode"]),
    ],
)
async def test_invalid_value_is_reported_at_its_field(
    admin_client, centre_url, changes, expected_fields
):
    response = await admin_client.post(NEW_URL, CENTRE_VALUES | changes)

    assert list(get_field_errors(response)) == expected_fields


async def test_concurrent_duplicate_is_a_field_error(admin_client):
    responses = await asyncio.gather(*(admin_client.post(NEW_URL, CENTRE_VALUES) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [({"q": "mawar kulim"}, 1), ({"q": "ipoh"}, 0), ({"type": "dental"}, 0), ({"panel": True}, 0)],
)
async def test_list_is_filtered(admin_client, centre_url, params, expected_count):
    response = await admin_client.get("/admin/centres", **params)

    assert len(get_texts(response, ".row-link")) == expected_count


async def test_deleted_centre_remains_in_audit_log(admin_client, centre_url, session):
    response = await admin_client.post(f"{centre_url}/delete")

    entries = {entry.action: entry for entry in await list_audit_entries(session)}
    assert get_texts(response, "h2") == ["No centres yet"]
    assert entries["centre_deleted"].before == entries["centre_created"].after
