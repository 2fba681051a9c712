from datetime import date

import pytest

from pulih.claims.review.duplicates import normalize_name
from pulih.limits import MAX_DOCUMENTS_PER_CLAIM
from pulih.members.models import Dependant
from tests.support.documents import build_receipt

RECEIPT = build_receipt()


@pytest.fixture
async def spouse(accounts):
    return await accounts.create_member()


async def list_reasons(api, reviewer, claim):
    detail = await api.get_detail(reviewer, claim)
    return [duplicate["reason"] for duplicate in detail["possibleDuplicates"]]


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Adam bin Faiz", "ADAM  B. FAIZ"),
        ("Nur 'Aisyah binti Ali", "Nuraisyah Bt Ali"),
        ("Arjun a/l Prakash", "Arjun Prakash"),
        ("Zoë Tan Wei-Ling", "zoe tan wei ling"),
    ],
)
def test_spellings_of_one_name_normalize_equally(first_name, second_name):
    assert normalize_name(first_name) == normalize_name(second_name)


@pytest.mark.parametrize(
    ("first_name", "second_name"), [("Hana binti Faiz", "Hani binti Faiz"), ("陈伟", "陈明")]
)
def test_names_of_twins_stay_distinct(first_name, second_name):
    assert normalize_name(first_name) != normalize_name(second_name)


async def test_same_receipt_links_to_other_members_claim(api, claims, member, spouse, verifier):
    other_claim = await claims.create_claim(spouse, "submitted", receipt=RECEIPT)
    claim = await claims.create_claim(member, "submitted", receipt=RECEIPT)

    detail = await api.get_detail(verifier, claim)

    assert detail["possibleDuplicates"] == [
        {"reason": "same_receipt", "claimId": str(other_claim.id), "referenceNo": "MC-2026-000001"}
    ]


async def test_same_supporting_document_is_not_flagged(api, claims, member, spouse, verifier):
    for owner in (spouse, member):
        claim = await claims.create_claim(owner)
        await claims.attach_document(owner, claim, RECEIPT, kind="support")
        await claims.apply_action(owner, claim, "submit")

    assert await list_reasons(api, verifier, claim) == []


@pytest.mark.parametrize(
    ("other_status", "expected_reasons"),
    [
        ("returned", ["same_treatment"]),
        ("approved", ["same_treatment"]),
        ("draft", []),
        ("cancelled", []),
        ("rejected", []),
    ],
)
async def test_same_treatment_counts_by_status(
    api, claims, member, verifier, other_status, expected_reasons
):
    await claims.create_claim(member, other_status)
    claim = await claims.create_claim(member, "submitted")

    assert await list_reasons(api, verifier, claim) == expected_reasons


@pytest.mark.parametrize("fields", [{"claimed_sen": 15_001}, {"treatment_date": "2026-06-14"}])
async def test_different_treatment_is_not_flagged(api, claims, member, verifier, fields):
    await claims.create_claim(member, "submitted", **fields)
    claim = await claims.create_claim(member, "submitted")

    assert await list_reasons(api, verifier, claim) == []


@pytest.mark.parametrize(
    ("other_birth_date", "expected_reasons"),
    [(date(2019, 3, 22), ["same_treatment"]), (date(2019, 3, 23), [])],
)
async def test_child_of_two_members_matches_by_name_and_birth_date(
    api, claims, accounts, member, spouse, verifier, other_birth_date, expected_reasons
):
    for owner, name, birth_date in [
        (spouse, "ADAM B. FAIZ", other_birth_date),
        (member, "Adam bin Faiz", date(2019, 3, 22)),
    ]:
        child = await accounts.create_dependant(owner, name=name, birth_date=birth_date)
        claim = await claims.create_claim(owner, "submitted", patient_id=child.id)

    assert await list_reasons(api, verifier, claim) == expected_reasons


async def test_dependant_matches_after_a_name_correction(
    api, claims, accounts, session, member, verifier
):
    child = await accounts.create_dependant(member, name="Adm bin Faiz")
    await claims.create_claim(member, "approved", patient_id=child.id)
    (await session.get_one(Dependant, child.id)).name = "Adam bin Faiz"
    await session.commit()

    claim = await claims.create_claim(member, "submitted", patient_id=child.id)

    assert await list_reasons(api, verifier, claim) == ["same_treatment"]


async def test_many_shared_receipts_hide_no_other_duplicate(api, claims, member, verifier):
    receipts = [build_receipt() for _ in range(MAX_DOCUMENTS_PER_CLAIM)]
    for _ in range(3):
        claim = await claims.create_empty_draft(member)
        for receipt in receipts:
            await claims.attach_document(member, claim, receipt)
        await claims.apply_action(member, claim, "submit")

    reasons = await list_reasons(api, verifier, claim)

    assert reasons == ["same_receipt", "same_receipt", "same_treatment", "same_treatment"]


async def test_corrected_resubmission_clears_flag(api, claims, member, verifier):
    claim = await claims.create_claim(member, "submitted")
    other_claim = await claims.create_claim(member, "returned")
    other_claim = await claims.edit_claim(member, other_claim, claimed_sen=9_000)
    await claims.apply_action(member, other_claim, "submit")

    assert await list_reasons(api, verifier, claim) == []


async def test_unreadable_duplicate_has_no_link(api, claims, member, approver):
    await claims.create_claim(member, "submitted")
    claim = await claims.create_claim(member, "verified")

    detail = await api.get_detail(approver, claim)

    assert detail["possibleDuplicates"] == [
        {"reason": "same_treatment", "claimId": None, "referenceNo": None}
    ]


async def test_owner_with_reviewer_role_sees_no_duplicates(api, claims, spouse, verifier):
    await claims.create_claim(spouse, "submitted", receipt=RECEIPT)
    claim = await claims.create_claim(verifier, "submitted", receipt=RECEIPT)

    assert await list_reasons(api, verifier, claim) == []


async def test_queue_flags_duplicates_except_callers_own(api, claims, member, spouse, verifier):
    await claims.create_claim(member, "submitted")
    await claims.create_claim(spouse, "submitted", receipt=RECEIPT)
    await claims.create_claim(verifier, "submitted", receipt=RECEIPT)

    items = (await api.list_queue(verifier)).json()["items"]

    flagged_names = [item["memberName"] for item in items if item["isPossibleDuplicate"]]
    assert flagged_names == [spouse.user.name]
