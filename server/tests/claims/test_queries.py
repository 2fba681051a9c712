from datetime import date, timedelta

import pytest

from pulih.claims.models import Claim, ClaimPayment
from pulih.claims.schemas import ClaimSummaryResponse
from pulih.database import list_schema_columns


async def list_claims(client, account, **params):
    return (await client.get("/claims", params=params, headers=account.headers)).json()


def get_provider_names(page):
    return [item["providerName"] for item in page["items"]]


async def test_list_is_ordered_by_treatment_date_then_creation(client, claims, clock, member):
    for name, treatment_date in [("B", "2026-06-10"), ("C", "2026-06-01"), ("A", "2026-06-10")]:
        await claims.create_empty_draft(member, provider_name=name, treatment_date=treatment_date)
        clock.advance_time(timedelta(minutes=1))

    page = await list_claims(client, member)

    assert get_provider_names(page) == ["A", "B", "C"]


async def test_list_excludes_claims_of_other_members(client, claims, member, verifier):
    await claims.create_claim(member, "submitted")

    assert await list_claims(client, verifier) == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"status": "submitted"}, ["A"]),
        ({"year": 2025}, ["C"]),
        ({"status": "draft", "year": 2026}, ["B"]),
    ],
)
async def test_list_applies_filters(client, claims, member, params, expected_names):
    await claims.create_claim(member, "submitted", provider_name="A")
    await claims.create_empty_draft(member, provider_name="B", treatment_date="2026-01-01")
    await claims.create_empty_draft(member, provider_name="C", treatment_date="2025-12-31")

    page = await list_claims(client, member, **params)

    assert get_provider_names(page) == expected_names


async def test_paging_returns_each_claim_once_despite_equal_dates(client, claims, member):
    for name in "ABCD":
        await claims.create_empty_draft(member, provider_name=name)
    first_page = await list_claims(client, member, limit=2)

    last_page = await list_claims(client, member, limit=2, cursor=first_page["nextCursor"])

    assert sorted(get_provider_names(first_page) + get_provider_names(last_page)) == list("ABCD")
    assert last_page["nextCursor"] is None


async def test_list_and_detail_show_patient_name_and_payment_date(
    client, api, claims, accounts, session, member
):
    patient = await accounts.create_dependant(member, name="Adam bin Faiz")
    claim = await claims.create_claim(member, "approved", patient_id=patient.id)
    session.add(
        ClaimPayment(claim_id=claim.id, member_id=claim.member_id, paid_on=date(2026, 6, 25))
    )
    await session.commit()

    [summary] = (await list_claims(client, member))["items"]

    assert (summary["patientName"], summary["paidOn"]) == ("Adam bin Faiz", "2026-06-25")
    assert (await api.get_detail(member, claim)).items() >= summary.items()


def test_list_index_covers_every_summary_column():
    [index] = [index for index in Claim.__table__.indexes if index.name == "ix_claims_member_list"]
    indexed_names = {*index.columns.keys(), *index.dialect_kwargs["postgresql_include"]}

    summary_columns = list_schema_columns(Claim, ClaimSummaryResponse)

    assert {column.name for column in summary_columns} <= indexed_names


async def test_detail_lists_each_event_and_current_document_once_in_order(
    api, claims, member, returned_claim
):
    [removed_receipt] = (await api.get_detail(member, returned_claim))["documents"]
    await api.delete_document(member, removed_receipt["id"])
    support = await claims.attach_document(member, returned_claim, kind="support")
    receipt = await claims.attach_document(member, returned_claim)

    detail = await api.get_detail(member, returned_claim)

    assert [event["toStatus"] for event in detail["events"]] == ["submitted", "returned"]
    assert [item["id"] for item in detail["documents"]] == [str(receipt.id), str(support.id)]


async def test_verifier_sees_notes(api, claims, member, verifier):
    claim = await claims.create_claim(member, "submitted", notes="Demam 3 hari")

    assert (await api.get_detail(verifier, claim))["notes"] == "Demam 3 hari"


async def test_reviewer_sees_member_and_available_balance(api, claims, accounts, verifier):
    member = await accounts.create_member(name="Tan Wei Ling", member_no="S1", locale="ms")
    claim = await claims.create_claim(member, "submitted", claimed_sen=15_000)

    detail = await api.get_detail(verifier, claim)

    assert detail["availableSen"] == 85_000
    assert detail["member"] == {
        "name": "Tan Wei Ling",
        "memberNo": "S1",
        "staffCategory": "Academic",
        "locale": "ms",
    }


async def test_member_gets_no_review_fields(api, claims, member):
    claim = await claims.create_claim(member, "submitted")

    detail = await api.get_detail(member, claim)

    assert (detail["member"], detail["availableSen"]) == (None, None)


async def test_approver_gets_restriction_instead_of_actions_on_own_claim(api, claims, approver):
    claim = await claims.create_claim(approver, "verified")

    detail = await api.get_detail(approver, claim)

    assert (detail["allowedActions"], detail["reviewRestriction"]) == ([], "own_claim")
