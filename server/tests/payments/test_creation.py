import asyncio
from datetime import date, datetime, timedelta

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import select, update

from pulih.clock import MALAYSIA_TIME_ZONE
from pulih.fields.inputs import InvalidInputError
from pulih.payments import creation
from pulih.payments.models import PaymentItem
from pulih.payments.queries import get_unbatched_total_sen


async def list_claim_ids(session, batch):
    statement = select(PaymentItem.claim_id).where(PaymentItem.batch_id == batch.id)
    return (await session.exec(statement)).all()


async def test_totals_sum_the_approved_amounts(payments, member, verifier):
    await payments.create_approved_claim(member, 12_000)
    await payments.create_approved_claim(member, 3_980)
    await payments.create_approved_claim(verifier, 1)

    batch = await payments.create_batch()

    assert (batch.total_sen, batch.claim_count, batch.member_count) == (15_981, 3, 2)


async def test_batch_takes_only_approved_claims(payments, claims, session, member):
    for status in ("draft", "submitted", "returned", "verified", "rejected", "cancelled"):
        await claims.create_claim(member, status)
    approved_claim = await payments.create_approved_claim(member)

    batch = await payments.create_batch()

    assert await list_claim_ids(session, batch) == [approved_claim.id]


async def test_cutoff_is_the_end_of_the_malaysian_day(payments, session, member, clock):
    clock.set_time(datetime(2026, 6, 30, 23, 59, 59, tzinfo=MALAYSIA_TIME_ZONE))
    june_claim = await payments.create_approved_claim(member)
    clock.advance_time(timedelta(seconds=1))
    await payments.create_approved_claim(member)

    batch = await payments.create_batch(date(2026, 6, 30))

    assert await list_claim_ids(session, batch) == [june_claim.id]


async def test_claim_in_an_unpaid_batch_is_not_batched_again(payments, member):
    await payments.create_approved_claim(member)
    await payments.create_batch()

    with pytest.raises(InvalidInputError, match="cutoff_date"):
        await payments.create_batch()


async def test_full_batch_takes_the_oldest_approvals(payments, session, member, clock, monkeypatch):
    monkeypatch.setattr(creation, "MAX_BATCH_CLAIM_COUNT", 1)
    oldest_claim = await payments.create_approved_claim(member)
    clock.advance_time(timedelta(minutes=1))
    await payments.create_approved_claim(member)

    batch = await payments.create_batch()

    assert await list_claim_ids(session, batch) == [oldest_claim.id]


async def test_concurrent_batches_partition_the_claims(payments, session, member, monkeypatch):
    # The limit leaves claims for each of the three connections, whichever runs first.
    monkeypatch.setattr(creation, "MAX_BATCH_CLAIM_COUNT", 2)
    claims = [await payments.create_approved_claim(member, 2**exponent) for exponent in range(6)]
    approved_sen_by_id = {claim.id: claim.approved_sen for claim in claims}

    batches = await asyncio.gather(*(payments.create_batch() for _ in range(3)))

    id_lists = [await list_claim_ids(session, batch) for batch in batches]
    assert sorted(claim_id for ids in id_lists for claim_id in ids) == sorted(approved_sen_by_id)
    expected_totals = [sum(map(approved_sen_by_id.get, ids)) for ids in id_lists]
    assert [batch.total_sen for batch in batches] == expected_totals


async def test_database_refuses_a_claim_in_two_live_batches(payments, session, member):
    await payments.create_approved_claim(member)
    await payments.discard_batch(await payments.create_batch())
    await payments.create_batch()

    with pytest.raises(IntegrityError, match="uq_payment_items_live"):
        await session.exec(update(PaymentItem).values(is_live=True))


async def test_unbatched_total_excludes_live_batches_only(payments, session, member):
    await payments.create_approved_claim(member, 1)
    await payments.mark_batch_paid(await payments.create_batch())
    await payments.create_approved_claim(member, 10)
    await payments.create_batch()
    await payments.create_approved_claim(member, 100)
    await payments.discard_batch(await payments.create_batch())
    await payments.create_approved_claim(member, 1000)

    assert await get_unbatched_total_sen(session) == 1100
