from datetime import date, timedelta

import pytest

from tests.support.fakes import NEW_YEAR_IN_MALAYSIA
from tests.support.responses import get_error

TODAY = date(2026, 6, 15)


async def test_claim_equal_to_available_amount_is_accepted(api, claims, accounts):
    member = await accounts.create_member(limit_sen=3980)
    claim = await claims.create_claim(member, claimed_sen=3980)

    await api.apply_action(member, claim, "submit")

    assert await api.get_balance(member) == {"pending": 3980, "spent": 0}


async def test_claim_over_available_amount_changes_nothing(api, claims, member):
    await claims.create_claim(member, "approved", claimed_sen=10_000)
    await claims.create_claim(member, "submitted", claimed_sen=5_000)
    claim = await claims.create_claim(member, claimed_sen=85_001)
    expected_detail = await api.get_detail(member, claim)

    response = await api.apply_action(member, claim, "submit")

    assert get_error(response) == (422, "over_balance")
    assert await api.get_detail(member, claim) == expected_detail
    assert await api.get_balance(member) == {"pending": 5_000, "spent": 10_000}


async def test_year_without_allocation_is_refused(api, claims, accounts):
    member = await accounts.create_member(limit_sen=None)
    claim = await claims.create_claim(member)

    response = await api.apply_action(member, claim, "submit")

    assert get_error(response) == (422, "no_allocation")


async def test_supporting_document_does_not_count_as_receipt(api, claims, member):
    claim = await claims.create_empty_draft(member)
    await claims.attach_document(member, claim, kind="support")

    response = await api.apply_action(member, claim, "submit")

    assert get_error(response) == (422, "receipt_required")


@pytest.mark.parametrize(
    ("age_days", "expected_result"),
    [
        (-1, (422, "treatment_date_in_future")),
        (90, (200, None)),
        (91, (422, "treatment_date_too_old")),
    ],
)
async def test_treatment_date_window(api, claims, member, age_days, expected_result):
    claim = await claims.create_claim(member, treatment_date=TODAY - timedelta(days=age_days))

    response = await api.apply_action(member, claim, "submit")

    assert get_error(response) == expected_result


async def test_today_is_the_date_in_malaysia(api, claims, accounts, clock, member):
    await accounts.create_allocation(member, year=2027)
    clock.set_time(NEW_YEAR_IN_MALAYSIA)
    claim = await claims.create_claim(member, treatment_date=date(2027, 1, 1))

    await api.apply_action(member, claim, "submit")

    assert await api.get_balance(member, year=2027) == {"pending": claim.claimed_sen, "spent": 0}


@pytest.mark.parametrize(
    ("dependant_fields", "expected_result"),
    [
        ({"coverage_end_date": date(2026, 6, 1)}, (200, None)),
        ({"coverage_end_date": date(2026, 5, 31)}, (422, "invalid_patient")),
        ({"is_active": False}, (422, "invalid_patient")),
    ],
)
async def test_patient_must_be_covered_on_treatment_date(
    api, claims, accounts, member, dependant_fields, expected_result
):
    patient = await accounts.create_dependant(member, **dependant_fields)
    claim = await claims.create_claim(member, patient_id=patient.id, treatment_date="2026-06-01")

    response = await api.apply_action(member, claim, "submit")

    assert get_error(response) == expected_result


async def test_refused_submit_consumes_no_reference_number(api, claims, member):
    await claims.create_claim(member, "submitted")
    await api.apply_action(member, await claims.create_claim(member, claimed_sen=99_000), "submit")

    claim = await claims.create_claim(member, "submitted")

    assert claim.reference_no == "MC-2026-000002"


async def test_reference_number_restarts_in_year_of_submission(claims, clock, member):
    await claims.create_claim(member, "submitted")
    clock.set_time(NEW_YEAR_IN_MALAYSIA)

    claim = await claims.create_claim(member, "submitted", treatment_date=date(2026, 12, 30))

    assert (claim.reference_no, claim.year) == ("MC-2027-000001", 2026)


async def test_approved_resubmission_spends_corrected_amount(
    api, claims, member, verifier, approver
):
    returned_claim = await claims.create_claim(member, "returned", claimed_sen=15_000)
    claim = await claims.edit_claim(member, returned_claim, claimed_sen=12_000)
    claim = await claims.apply_action(member, claim, "submit")
    claim = await claims.apply_action(verifier, claim, "verify")

    response = await api.apply_action(approver, claim, "approve")

    assert response.json()["referenceNo"] == returned_claim.reference_no
    assert await api.get_balance(member) == {"pending": 0, "spent": 12_000}


async def test_late_resubmission_keeps_first_submission_time(claims, clock, member, now):
    claim = await claims.create_claim(member, "returned", treatment_date=TODAY - timedelta(days=90))
    clock.advance_time(timedelta(days=30))

    claim = await claims.apply_action(member, claim, "submit")

    assert claim.submitted_at == now


async def test_resubmission_reserves_in_year_of_corrected_date(
    api, claims, accounts, clock, member
):
    await accounts.create_allocation(member, year=2027)
    clock.set_time(NEW_YEAR_IN_MALAYSIA)
    claim = await claims.create_claim(member, "returned", treatment_date=date(2027, 1, 1))
    claim = await claims.edit_claim(member, claim, treatment_date=date(2026, 12, 31))

    await api.apply_action(member, claim, "submit")

    assert (await api.get_balance(member, year=2026))["pending"] == claim.claimed_sen
    assert (await api.get_balance(member, year=2027))["pending"] == 0
