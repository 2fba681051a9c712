from random import Random
from uuid import uuid4

import pytest

from pulih.claims.schemas import MAX_PROVIDER_ADDRESS_BYTES
from pulih.limits import MAX_AMOUNT_SEN, MAX_DRAFTS_PER_MEMBER, MAX_PROVIDER_NAME_LENGTH
from tests.support.responses import get_error, list_invalid_fields


async def test_create_returns_draft_with_given_fields(api, claims, accounts, member):
    patient = await accounts.create_dependant(member)
    request = claims.build_request(patient_id=patient.id, notes="Demam 3 hari")

    response = await api.create_claim(member, request)

    expected_fields = request.model_dump(mode="json") | {"status": "draft", "referenceNo": None}
    assert response.json().items() >= expected_fields.items()


async def test_draft_skips_balance_and_date_rules(api, claims, member):
    request = claims.build_request(claimed_sen=MAX_AMOUNT_SEN, treatment_date="2030-01-01")

    response = await api.create_claim(member, request)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("claimedSen", 0),
        ("claimedSen", 12.5),
        ("claimedSen", MAX_AMOUNT_SEN + 1),
        ("providerName", "  "),
        ("providerName", "a\x00b"),
        pytest.param("providerName", "x" * 201, id="providerName-too-long"),
        pytest.param("providerAddress", "x" * 501, id="providerAddress-too-long"),
        pytest.param("providerAddress", "\U00020000" * 376, id="providerAddress-too-many-bytes"),
        pytest.param("notes", "x" * 1001, id="notes-too-long"),
        ("category", "surgery"),
        ("treatmentDate", "9999-01-01"),
        ("treatmentDate", "2026-05-31T16:00:00Z"),
    ],
)
async def test_invalid_field_is_named(api, claims, member, field, value):
    response = await api.create_claim(member, claims.build_request(), **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list_invalid_fields(response) == [field]


async def test_largest_provider_fits_in_list_index(claims, accounts, member):
    # Each character takes four bytes, and PostgreSQL cannot compress random ones.
    text = "".join(map(chr, Random(0).sample(range(0x10000, 0x30000), 500)))
    name, address = text[-MAX_PROVIDER_NAME_LENGTH:], text[: MAX_PROVIDER_ADDRESS_BYTES // 4]
    patient = await accounts.create_dependant(member)

    claim = await claims.create_claim(
        member, "approved", patient_id=patient.id, provider_name=name, provider_address=address
    )

    assert (claim.provider_name, claim.provider_address) == (name, address)


async def test_body_over_limit_is_refused(api, claims, member):
    response = await api.create_claim(member, claims.build_request(), notes="x" * 65_536)

    assert get_error(response) == (413, "payload_too_large")


async def test_create_refuses_unknown_patient(api, claims, member):
    response = await api.create_claim(member, claims.build_request(patient_id=uuid4()))

    assert get_error(response) == (422, "invalid_patient")


async def test_update_refuses_another_members_dependant(api, claims, accounts, member, verifier):
    patient = await accounts.create_dependant(verifier)
    claim = await claims.create_empty_draft(member)

    response = await api.update_claim(member, claim, patientId=patient.id)

    assert get_error(response) == (422, "invalid_patient")


async def test_draft_over_limit_is_not_stored(api, claims, member):
    for _ in range(MAX_DRAFTS_PER_MEMBER):
        await claims.create_empty_draft(member)
    request = claims.build_request()

    response = await api.create_claim(member, request)

    assert get_error(response) == (422, "too_many_drafts")
    assert await claims.reload_claim(request) is None


@pytest.mark.parametrize("status", ["draft", "returned"])
async def test_update_stores_fields_and_increments_version(api, claims, member, status):
    claim = await claims.create_claim(member, status)

    await api.update_claim(member, claim, claimedSen=9_900, treatmentDate="2025-12-31")

    expected_fields = {"claimedSen": 9_900, "year": 2025, "version": claim.version + 1}
    assert (await api.get_detail(member, claim)).items() >= expected_fields.items()


async def test_update_with_stale_version_is_refused(api, claims, member):
    claim = await claims.create_empty_draft(member)
    await claims.edit_claim(member, claim, claimed_sen=100)

    response = await api.update_claim(member, claim, claimedSen=200)

    assert get_error(response) == (409, "stale_version")


@pytest.mark.parametrize("status", ["submitted", "approved"])
async def test_update_after_submission_is_refused(api, claims, member, status):
    claim = await claims.create_claim(member, status)

    response = await api.update_claim(member, claim, claimedSen=1)

    assert get_error(response) == (422, "invalid_transition")


async def test_reviewer_cannot_update_returned_claim(api, claims, member, verifier):
    claim = await claims.create_claim(member, "returned")

    response = await api.update_claim(verifier, claim, claimedSen=1)

    assert get_error(response) == (403, "role_required")


async def test_delete_removes_draft_and_files(api, claims, storage, member):
    claim = await claims.create_claim(member)

    response = await api.delete_claim(member, claim)

    assert response.status_code == 204
    assert await claims.reload_claim(claim) is None
    assert storage.files == {}


async def test_delete_with_stale_version_is_refused(api, claims, member):
    claim = await claims.create_empty_draft(member)
    await claims.edit_claim(member, claim, claimed_sen=100)

    response = await api.delete_claim(member, claim)

    assert get_error(response) == (409, "stale_version")


@pytest.mark.parametrize("status", ["returned", "approved"])
async def test_delete_after_submission_keeps_history(api, claims, member, status):
    claim = await claims.create_claim(member, status)
    expected_detail = await api.get_detail(member, claim)

    response = await api.delete_claim(member, claim)

    assert get_error(response) == (422, "invalid_transition")
    assert await api.get_detail(member, claim) == expected_detail
