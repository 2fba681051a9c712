from datetime import datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from pulih.enums import Locale
from tests.support.payments import parse_csv_rows

NAME = "Devi a/p D'Cruz @ Dévi"


@pytest.fixture
async def owner(accounts):
    return await accounts.create_member(name=NAME, member_no="00123")


@pytest.fixture
async def batch(payments, owner):
    await payments.create_approved_claim(owner, 12_000)
    await payments.create_approved_claim(owner, 3_980)
    return await payments.create_batch()


async def test_payroll_csv_has_one_line_per_member_and_a_control_total(payments, batch):
    file = await payments.export_batch(batch, "payroll")

    assert file.content.decode().splitlines() == [
        "\ufeffBatch,Staff number,Name,Claims,Amount (RM),Exported before (RM),Deactivated",
        f"PB-00001,00123,{NAME},2,159.80,,",
        "PB-00001,,Control total,2,159.80,,",
    ]


async def test_claims_csv_has_one_line_per_claim_and_no_medical_detail(payments, batch):
    file = await payments.export_batch(batch, "claims")

    assert file.content.decode().splitlines() == [
        "\ufeffBatch,Reference number,Staff number,Name,Approved on,Amount (RM),Exported before in",
        f"PB-00001,MC-2026-000001,00123,{NAME},2026-06-15,120.00,",
        f"PB-00001,MC-2026-000002,00123,{NAME},2026-06-15,39.80,",
        "PB-00001,,,Control total,,159.80,",
    ]


async def test_workbook_cells_keep_their_types(payments, batch):
    file = await payments.export_batch(batch)

    payroll_rows, claim_rows = (
        list(sheet.values) for sheet in load_workbook(BytesIO(file.content))
    )
    assert payroll_rows[1][:5] == ("PB-00001", "00123", NAME, 2, 159.8)
    assert claim_rows[2][4:6] == (datetime.fromisoformat("2026-06-15"), 39.8)


async def test_workbook_is_in_the_administrators_language(payments, batch):
    file = await payments.export_batch(batch, locale=Locale.MS)

    assert load_workbook(BytesIO(file.content))["Penggajian"]["C3"].value == "Jumlah kawalan"


async def test_file_of_a_paid_batch_is_named_as_paid(payments, batch):
    await payments.mark_batch_paid(batch)

    file = await payments.export_batch(batch, "payroll")

    assert file.name == "PB-00001-PAID-payroll.csv"


async def test_later_changes_do_not_alter_the_export(payments, accounts, batch, owner):
    first_file = await payments.export_batch(batch, "payroll")
    await payments.create_approved_claim(owner)
    await accounts.update_user(owner, name="Another Name")

    assert await payments.export_batch(batch, "payroll") == first_file


async def test_leaver_is_included_and_marked(payments, accounts, owner):
    await payments.create_approved_claim(owner)
    await accounts.update_user(owner, is_active=False)

    file = await payments.export_batch(await payments.create_batch(), "payroll")

    assert parse_csv_rows(file)[1][-1] == "Yes"


@pytest.mark.parametrize(
    ("kind", "column_index", "expected_cells"),
    [("payroll", 5, ["159.80"]), ("claims", 6, ["PB-00001", "PB-00001", ""])],
)
async def test_next_batch_marks_what_was_exported_before(
    payments, batch, owner, kind, column_index, expected_cells
):
    await payments.export_batch(batch)
    await payments.discard_batch(batch, "Wrong month")
    await payments.create_approved_claim(owner)

    file = await payments.export_batch(await payments.create_batch(), kind)

    assert [row[column_index] for row in parse_csv_rows(file)[1:-1]] == expected_cells


async def test_name_that_starts_with_an_equals_sign_stays_text(payments, accounts):
    await payments.create_approved_claim(await accounts.create_member(name="=1+1"))

    file = await payments.export_batch(await payments.create_batch())

    cell = load_workbook(BytesIO(file.content))["Payroll"]["C2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")
