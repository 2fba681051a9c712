from datetime import date

import pytest

from pulih.admin.claims import queries
from tests.support.claims import DEFAULT_COMMENT
from tests.support.pages import get_table_rows, get_texts


async def test_row_has_reference_member_status_and_amounts(admin_client, accounts, claims):
    owner = await accounts.create_member(name="Aminah", member_no="S1")
    await claims.create_claim(owner, "approved", approved_sen=12_000)

    response = await admin_client.get("/admin/claims")

    assert get_table_rows(response) == [
        ["MC-2026-000001 15 Jun 2026", "Aminah S1", "Approved", "RM150.00", "RM120.00"]
    ]


@pytest.mark.parametrize("url_template", ["/admin", "/admin/claims", "/admin/claims/{claim_id}"])
async def test_page_has_no_medical_detail(admin_client, accounts, claims, member, url_template):
    patient = await accounts.create_dependant(member)
    fields = {"category": "dental", "notes": "Demam 3 hari", "treatment_date": date(2026, 5, 23)}
    claim = await claims.create_claim(member, "returned", patient_id=patient.id, **fields)
    details = [patient.name, claim.provider_name, claim.provider_address, claim.notes]
    details += ["dental", "23 May", "2026-05-23", DEFAULT_COMMENT]

    response = await admin_client.get(url_template.format(claim_id=claim.id))

    assert response.status_code == 200
    assert [detail for detail in details if detail.lower() in response.text.lower()] == []


async def test_draft_is_not_found(admin_client, claims, member):
    draft = await claims.create_empty_draft(member)

    response = await admin_client.get(f"/admin/claims/{draft.id}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("params", "expected_references"),
    [
        ({}, ["MC-2026-000002", "MC-2026-000001"]),
        ({"q": "mc-2026-000001"}, ["MC-2026-000001"]),
        ({"q": "aminah"}, ["MC-2026-000002"]),
        ({"q": "Seri Mawar"}, []),
        ({"status": "cancelled"}, ["MC-2026-000002"]),
        ({"status": "draft"}, []),
        ({"blocked": True}, ["MC-2026-000001"]),
    ],
)
async def test_list_is_filtered(
    admin_client, accounts, claims, member, params, expected_references
):
    await claims.create_empty_draft(member)
    await claims.create_claim(member, "submitted")
    await claims.create_claim(await accounts.create_member(name="Aminah"), "cancelled")

    response = await admin_client.get("/admin/claims", **params)

    assert get_texts(response, ".row-link") == expected_references


async def test_search_that_exceeds_member_limit_is_filtered(
    admin_client, accounts, claims, monkeypatch
):
    monkeypatch.setattr(queries, "MAX_LISTED_MEMBERS", 0)
    for name in ("Siti Aminah", "Lim", "Siti Hajar"):
        await claims.create_claim(await accounts.create_member(name=name), "submitted")

    response = await admin_client.get("/admin/claims", q="siti")

    assert get_texts(response, ".row-link") == ["MC-2026-000003", "MC-2026-000001"]
