"""The files of a batch: one line per member for payroll, and one per claim for audit."""

import asyncio
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.clock import get_malaysia_date
from pulih.enums import Locale
from pulih.payments.models import BatchStatus, PaymentBatch
from pulih.payments.queries import select_claim_lines, select_member_lines
from pulih.payments.spreadsheets import Cell, Table, serialize_csv_table, serialize_xlsx_tables
from pulih.spreadsheets import CSV_MEDIA_TYPE, XLSX_MEDIA_TYPE
from pulih.web.translation import translate_message


class ExportKind(StrEnum):
    WORKBOOK = "workbook"
    PAYROLL = "payroll"
    CLAIMS = "claims"


@dataclass(frozen=True)
class ExportFile:
    name: str
    media_type: str
    content: bytes


async def build_export(
    session: AsyncSession, batch: PaymentBatch, kind: ExportKind, locale: Locale
) -> ExportFile:
    """The workbook holds both tables. Each of the other kinds is one table as CSV."""
    tables = []
    if kind in (ExportKind.WORKBOOK, ExportKind.PAYROLL):
        tables.append(await _load_payroll_table(session, batch, locale))
    if kind in (ExportKind.WORKBOOK, ExportKind.CLAIMS):
        tables.append(await _load_claims_table(session, batch, locale))
    file_stem = batch.batch_no
    if batch.status == BatchStatus.PAID:
        # The name tells payroll that this file is a record and not a payment instruction.
        file_stem += translate_message(locale, "payments.export.paid_suffix")
    if kind == ExportKind.WORKBOOK:
        content = await asyncio.to_thread(serialize_xlsx_tables, tables)
        return ExportFile(f"{file_stem}.xlsx", XLSX_MEDIA_TYPE, content)
    content = await asyncio.to_thread(serialize_csv_table, tables[0])
    return ExportFile(f"{file_stem}-{kind}.csv", CSV_MEDIA_TYPE, content)


async def _load_payroll_table(session: AsyncSession, batch: PaymentBatch, locale: Locale) -> Table:
    connection = await session.connection()
    records = [
        {
            "member_no": line.member_no,
            "name": line.member_name,
            "claim_count": line.claim_count,
            "amount": _convert_to_ringgit(line.total_sen),
            "previously_exported_amount": _convert_to_ringgit(line.previously_exported_sen) or None,
            "is_leaver": translate_message(locale, "common.yes") if line.is_leaver else None,
        }
        for line in await connection.execute(select_member_lines(batch.id))
    ]
    return _build_table(ExportKind.PAYROLL, batch, records, locale)


async def _load_claims_table(session: AsyncSession, batch: PaymentBatch, locale: Locale) -> Table:
    connection = await session.connection()
    records = [
        {
            "reference_no": line.reference_no,
            "member_no": line.member_no,
            "name": line.member_name,
            "approved_on": get_malaysia_date(line.approved_at),
            "amount": _convert_to_ringgit(line.approved_sen),
            "previous_export_batch_no": line.previous_export_batch_no,
        }
        for line in await connection.execute(select_claim_lines(batch.id))
    ]
    return _build_table(ExportKind.CLAIMS, batch, records, locale)


def _build_table(
    kind: ExportKind, batch: PaymentBatch, records: list[dict[str, Cell]], locale: Locale
) -> Table:
    """Add the headings, the batch number and the control total. `records` is never empty."""
    column_names = list(records[0])
    totals: dict[str, Cell] = {
        "name": translate_message(locale, "payments.control_total"),
        "claim_count": batch.claim_count,
        "amount": _convert_to_ringgit(batch.total_sen),
    }
    return Table(
        title=translate_message(locale, f"payments.export.titles.{kind}"),
        headings=[
            translate_message(locale, f"payments.export.columns.{name}")
            for name in ("batch_no", *column_names)
        ],
        body_rows=[[batch.batch_no, *record.values()] for record in records],
        total_row=[batch.batch_no, *map(totals.get, column_names)],
    )


def _convert_to_ringgit(amount_sen: int) -> Decimal:
    return Decimal(amount_sen).scaleb(-2)
