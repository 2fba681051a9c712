import pytest

from tests.support.claims import DEFAULT_COMMENT


@pytest.fixture
def resubmit_claim(api, claims, member, verifier):
    async def resubmit_claim(claim, **fields):
        claim = await claims.edit_claim(member, claim, **fields)
        await claims.apply_action(member, claim, "submit")
        return (await api.get_detail(verifier, claim))["resubmission"]

    return resubmit_claim


async def test_first_submission_is_no_resubmission(api, verifier, returned_claim):
    assert (await api.get_detail(verifier, returned_claim))["resubmission"] is None


async def test_unchanged_resubmission_has_only_return_comment(resubmit_claim, returned_claim):
    assert await resubmit_claim(returned_claim) == {
        "returnComment": DEFAULT_COMMENT,
        "fieldChanges": [],
        "addedDocuments": [],
        "removedDocuments": [],
    }


async def test_each_changed_field_has_old_and_new_value(
    resubmit_claim, accounts, member, returned_claim
):
    patient = await accounts.create_dependant(member, name="Adam")

    resubmission = await resubmit_claim(
        returned_claim,
        patient_id=patient.id,
        treatment_date="2026-06-14",
        provider_name="Klinik Damai",
        provider_address="Bangi",
        category="dental",
        claimed_sen=12_000,
        notes="Tampalan",
    )

    assert [tuple(change.values()) for change in resubmission["fieldChanges"]] == [
        ("patient", None, "Adam"),
        ("treatmentDate", "2026-06-15", "2026-06-14"),
        ("providerName", "Klinik Seri Mawar", "Klinik Damai"),
        ("providerAddress", "12 Jalan Reko, Kajang", "Bangi"),
        ("category", "outpatient", "dental"),
        ("claimedSen", "15000", "12000"),
        ("notes", None, "Tampalan"),
    ]


async def test_replaced_receipt_is_listed(api, resubmit_claim, member, returned_claim):
    [old_receipt] = (await api.get_detail(member, returned_claim))["documents"]
    await api.delete_document(member, old_receipt["id"])
    new_receipt = (await api.upload_document(member, returned_claim)).json()

    resubmission = await resubmit_claim(returned_claim)

    assert resubmission["addedDocuments"] == [new_receipt]
    assert resubmission["removedDocuments"] == [old_receipt]


async def test_third_submission_is_compared_with_second(
    claims, resubmit_claim, verifier, returned_claim
):
    await resubmit_claim(returned_claim, claimed_sen=14_000)
    claim = await claims.reload_claim(returned_claim)
    claim = await claims.apply_action(verifier, claim, "return", comment="Still incorrect.")

    resubmission = await resubmit_claim(claim, claimed_sen=13_000)

    assert resubmission["returnComment"] == "Still incorrect."
    assert resubmission["fieldChanges"] == [
        {"field": "claimedSen", "oldValue": "14000", "newValue": "13000"}
    ]
