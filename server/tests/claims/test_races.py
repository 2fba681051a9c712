"""Concurrent requests on separate database connections."""

import asyncio
from collections import Counter
from functools import partial
from io import BytesIO
from uuid import uuid4

import pytest

from pulih.allocations.limits import LimitInput, set_limit
from pulih.claims.actions import apply_claim_action
from pulih.claims.documents.files import Upload, store_upload
from pulih.claims.documents.service import add_document, remove_document
from pulih.claims.drafts import create_draft
from pulih.claims.enums import DocumentKind
from pulih.claims.schemas import ClaimActionRequest
from pulih.fields.inputs import InvalidInputError
from pulih.limits import MAX_DOCUMENTS_PER_CLAIM
from tests.support.claims import build_action_body
from tests.support.documents import build_receipt
from tests.support.locks import run_race
from tests.support.responses import get_error


@pytest.fixture
def begin_action(session, now):
    async def begin_action(actor, claim, action):
        request = ClaimActionRequest(**build_action_body(claim, action))
        await apply_claim_action(session, actor.authenticated_user, claim.id, request, now)

    return begin_action


@pytest.fixture
def begin_upload(session, storage, member, now):
    async def begin_upload(claim):
        upload = Upload(uuid4(), claim.id, DocumentKind.RECEIPT, BytesIO(build_receipt()))
        document = await store_upload(storage, upload, now)
        return await add_document(session, member.authenticated_user, document)

    return begin_upload


@pytest.fixture
def reduce_limit_to_rm500(administrator, member, now):
    return partial(
        set_limit,
        user=member.user,
        member=member.member,
        year=now.year,
        limit=LimitInput(limit_sen="500", change_reason="Part-time contract"),
        actor_user_id=administrator.user.id,
        now=now,
    )


async def test_twenty_simultaneous_submits_reserve_once(api, claims, member):
    drafts = [await claims.create_claim(member, claimed_sen=60_000) for _ in range(20)]

    responses = await asyncio.gather(
        *(api.apply_action(member, draft, "submit") for draft in drafts)
    )

    assert Counter(map(get_error, responses)) == {(200, None): 1, (422, "over_balance"): 19}
    assert await api.get_balance(member) == {"pending": 60_000, "spent": 0}


async def test_submit_against_its_replay(session, begin_action, api, claims, member):
    claim = await claims.create_claim(member, claimed_sen=15_000)
    await begin_action(member, claim, "submit")

    response = await run_race(session, api.apply_action(member, claim, "submit"))

    assert response.json()["referenceNo"] == "MC-2026-000001"
    assert await api.get_balance(member) == {"pending": 15_000, "spent": 0}


async def test_approve_against_reject(
    session, begin_action, api, claims, member, approver, dual_role_reviewer
):
    claim = await claims.create_claim(member, "verified", claimed_sen=15_000)
    await begin_action(approver, claim, "approve")

    response = await run_race(session, api.apply_action(dual_role_reviewer, claim, "reject"))

    assert get_error(response) == (409, "stale_version")
    assert await api.get_balance(member) == {"pending": 0, "spent": 15_000}


async def test_cancel_against_verify(session, begin_action, api, claims, member, verifier):
    claim = await claims.create_claim(member, "submitted")
    await begin_action(member, claim, "cancel")

    response = await run_race(session, api.apply_action(verifier, claim, "verify"))

    assert get_error(response) == (409, "stale_version")


async def test_submit_against_upload(session, begin_action, api, claims, storage, member):
    claim = await claims.create_claim(member)
    await begin_action(member, claim, "submit")

    response = await run_race(session, api.upload_document(member, claim))

    assert get_error(response) == (422, "invalid_transition")
    assert len(storage.files) == 1


async def test_receipt_removal_against_submit(session, api, claims, member, now):
    claim = await claims.create_empty_draft(member)
    receipt = await claims.attach_document(member, claim)
    await remove_document(session, member.authenticated_user, receipt.id, now)

    response = await run_race(session, api.apply_action(member, claim, "submit"))

    assert get_error(response) == (422, "receipt_required")


async def test_upload_against_its_replay(session, begin_upload, api, claims, storage, member):
    claim = await claims.create_empty_draft(member)
    document = await begin_upload(claim)

    response = await run_race(session, api.upload_document(member, claim, document_id=document.id))

    assert response.status_code == 200
    assert list(storage.files) == [document.storage_key]


async def test_two_uploads_at_document_limit(session, begin_upload, api, claims, member):
    claim = await claims.create_empty_draft(member)
    for _ in range(MAX_DOCUMENTS_PER_CLAIM):
        await begin_upload(claim)

    response = await run_race(session, api.upload_document(member, claim))

    assert get_error(response) == (422, "too_many_documents")


async def test_two_creates_at_draft_limit(session, monkeypatch, api, claims, member, now):
    monkeypatch.setattr("pulih.claims.drafts.MAX_DRAFTS_PER_MEMBER", 1)
    await create_draft(session, member.authenticated_user, claims.build_request(), now)

    response = await run_race(session, api.create_claim(member, claims.build_request()))

    assert get_error(response) == (422, "too_many_drafts")


async def test_limit_change_against_submit(session, reduce_limit_to_rm500, api, claims, member):
    claim = await claims.create_claim(member, claimed_sen=60_000)
    await reduce_limit_to_rm500(session)

    response = await run_race(session, api.apply_action(member, claim, "submit"))

    assert get_error(response) == (422, "over_balance")


async def test_submit_against_limit_change(
    session, begin_action, reduce_limit_to_rm500, claims, session_factory, member
):
    claim = await claims.create_claim(member, claimed_sen=60_000)
    await begin_action(member, claim, "submit")

    async with session_factory() as other_session:
        with pytest.raises(InvalidInputError):
            await run_race(session, reduce_limit_to_rm500(other_session))


async def test_two_submits_for_first_reference_of_year(
    session, begin_action, api, claims, member, verifier
):
    first_claim = await claims.create_claim(member)
    second_claim = await claims.create_claim(verifier)
    await begin_action(member, first_claim, "submit")

    response = await run_race(session, api.apply_action(verifier, second_claim, "submit"))

    assert response.json()["referenceNo"] == "MC-2026-000002"
