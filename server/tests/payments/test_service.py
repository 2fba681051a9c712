import asyncio

import pytest
from sqlmodel import select

from pulih.claims.models import ClaimPayment
from pulih.fields.inputs import InvalidInputError
from pulih.payments.models import PaymentItem
from pulih.payments.service import BatchClosedError
from tests.support.claims import ClaimsApi
from tests.support.notifications import get_notification_page


@pytest.fixture
async def claim(payments, member):
    return await payments.create_approved_claim(member)


@pytest.fixture
async def batch(payments, claim):
    return await payments.create_batch()


async def list_payment_notifications(client, account):
    page = await get_notification_page(client, account)
    return [item for item in page["items"] if item["notificationType"] == "payment"]


async def test_payment_date_appears_on_the_claim(payments, batch, client, member, claim):
    await payments.mark_batch_paid(batch)

    assert (await ClaimsApi(client).get_detail(member, claim))["paidOn"] == "2026-06-15"


async def test_payment_leaves_the_claim_row_unchanged(payments, claims, batch, claim):
    await payments.mark_batch_paid(batch)

    assert (await claims.reload_claim(claim)).model_dump() == claim.model_dump()


async def test_payment_notifies_the_member(payments, batch, client, member, claim):
    await payments.mark_batch_paid(batch)

    [notification] = await list_payment_notifications(client, member)
    assert (notification["claimId"], notification["approvedSen"]) == (str(claim.id), 12_000)


async def test_confirming_twice_pays_each_claim_once(payments, batch, session, client, member):
    await asyncio.gather(payments.mark_batch_paid(batch), payments.mark_batch_paid(batch))

    assert len((await session.exec(select(ClaimPayment))).all()) == 1
    assert len(await list_payment_notifications(client, member)) == 1


async def test_confirming_twice_leaves_nothing_for_another_batch(payments, batch):
    await payments.mark_batch_paid(batch)
    await payments.mark_batch_paid(batch)

    with pytest.raises(InvalidInputError, match="cutoff_date"):
        await payments.create_batch()


async def test_paid_batch_refuses_another_reference(payments, batch):
    await payments.mark_batch_paid(batch, "EFT-1")

    with pytest.raises(BatchClosedError):
        await payments.mark_batch_paid(batch, "EFT-2")


async def test_paid_batch_cannot_be_discarded(payments, batch):
    await payments.mark_batch_paid(batch)

    with pytest.raises(BatchClosedError):
        await payments.discard_batch(batch, "Wrong month")


async def test_concurrent_payment_and_discard_apply_only_one(payments, batch, session):
    results = await asyncio.gather(
        payments.mark_batch_paid(batch), payments.discard_batch(batch), return_exceptions=True
    )

    assert {type(result) for result in results} == {type(None), BatchClosedError}
    is_paid = (await session.exec(select(ClaimPayment))).first() is not None
    assert (await session.exec(select(PaymentItem.is_live))).one() is is_paid


async def test_discarding_an_exported_batch_requires_a_reason(payments, batch):
    await payments.export_batch(batch)

    with pytest.raises(InvalidInputError, match="discard_reason"):
        await payments.discard_batch(batch)


async def test_discard_releases_unexported_claims_without_a_mark(payments, batch):
    await payments.discard_batch(batch)

    next_batch = await payments.create_batch()

    assert (next_batch.claim_count, next_batch.previously_exported_count) == (1, 0)


async def test_export_mark_survives_a_second_discard(payments, batch):
    await payments.export_batch(batch)
    await payments.discard_batch(batch, "Wrong month")
    await payments.discard_batch(await payments.create_batch())

    next_batch = await payments.create_batch()

    assert next_batch.previously_exported_count == 1
