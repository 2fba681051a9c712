"""Drives payment batches through the real services, one transaction per call."""

import csv

from pulih.clock import get_malaysia_date
from pulih.enums import Locale
from pulih.payments import creation, service
from pulih.payments.exports import ExportKind, build_export
from pulih.payments.inputs import PaymentInput


class PaymentFactory:
    def __init__(self, context, claims, administrator):
        self._context = context
        self._actor_user_id = administrator.user.id
        self._claims = claims

    async def create_approved_claim(self, owner, approved_sen=12_000, **fields):
        return await self._claims.create_claim(
            owner, "approved", approved_sen=approved_sen, **fields
        )

    async def create_batch(self, cutoff_date=None):
        now = self._context.clock.get_current_time()
        async with self._context.session_factory.begin() as session:
            return await creation.create_batch(
                session, cutoff_date or get_malaysia_date(now), self._actor_user_id, now
            )

    async def mark_batch_paid(self, batch, payment_reference="EFT-1"):
        now = self._context.clock.get_current_time()
        today = get_malaysia_date(now)
        values = {"paid_on": today.isoformat(), "payment_reference": payment_reference}
        payment = PaymentInput.parse_values(values, today=today)
        async with self._context.session_factory.begin() as session:
            await service.mark_batch_paid(session, batch.id, payment, self._actor_user_id, now)

    async def discard_batch(self, batch, reason=None):
        now = self._context.clock.get_current_time()
        async with self._context.session_factory.begin() as session:
            await service.discard_batch(session, batch.id, reason, self._actor_user_id, now)

    async def export_batch(self, batch, kind="workbook", locale=Locale.EN):
        kind = ExportKind(kind)
        now = self._context.clock.get_current_time()
        async with self._context.session_factory.begin() as session:
            batch = await service.record_export(session, batch.id, kind, self._actor_user_id, now)
            return await build_export(session, batch, kind, locale)


def parse_csv_rows(file):
    return list(csv.reader(file.content.decode("utf-8-sig").splitlines()))
