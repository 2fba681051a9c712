from uuid import uuid4

import pytest

from pulih.task_queue import TaskName
from tests.support.pages import get_field_errors, get_table_rows, get_texts, parse_page

PAYMENT = {"paid_on": "15/06/2026", "payment_reference": "EFT-1"}


@pytest.fixture
async def claim(payments, accounts):
    owner = await accounts.create_member(name="<b>Aina</b>", member_no="00123")
    return await payments.create_approved_claim(owner)


@pytest.fixture
async def batch_url(payments, claim):
    return f"/admin/payments/{(await payments.create_batch()).id}"


async def test_list_shows_the_amount_waiting_for_a_batch(admin_client, claim):
    response = await admin_client.get("/admin/payments")

    assert get_texts(response, ".stat-value") == ["RM120.00", "RM0.00", "RM0.00"]


async def test_created_batch_opens_with_its_members(admin_client, claim):
    response = await admin_client.post("/admin/payments", {"cutoff_date": "15/06/2026"})

    assert get_table_rows(response) == [["<b>Aina</b> 00123", "1", "RM120.00"]]


@pytest.mark.parametrize(
    ("cutoff_date", "expected_error"),
    [
        ("", "This cannot be empty."),
        ("30/02/2026", "Use a real date with the day first, such as 31/12/2015."),
        ("16/06/2026", "Choose today or an earlier date."),
        ("0001-01-01", "No approved claims are waiting for a batch up to this date."),
    ],
)
async def test_refused_cutoff_creates_no_batch(admin_client, cutoff_date, expected_error):
    response = await admin_client.post("/admin/payments", {"cutoff_date": cutoff_date})

    assert get_field_errors(response) == {"cutoff_date": expected_error}
    assert get_table_rows(response) == []


@pytest.mark.parametrize(
    ("query", "expected_rows"),
    [
        ("aina 000001", [["MC-2026-000001 Approved 15 Jun 2026", "<b>Aina</b> 00123", "RM120.00"]]),
        ("klinik", []),
    ],
)
async def test_claim_view_is_searchable(admin_client, batch_url, query, expected_rows):
    response = await admin_client.get(batch_url, view="claims", q=query)

    assert get_table_rows(response) == expected_rows


async def test_export_is_an_uncached_download(admin_client, batch_url):
    response = await admin_client.post(f"{batch_url}/exports/payroll")

    assert response.headers["content-disposition"] == 'attachment; filename="PB-00001-payroll.csv"'
    assert response.headers["cache-control"] == "no-store"


@pytest.mark.parametrize(
    ("action_path", "expected_title"),
    [
        ("exports/payroll", "This batch was exported on 15 Jun 2026."),
        ("pay", "Paid on 15 Jun 2026."),
    ],
)
async def test_batch_page_warns_against_a_second_payment(
    admin_client, batch_url, action_path, expected_title
):
    await admin_client.post(f"{batch_url}/{action_path}", PAYMENT)

    assert get_texts(await admin_client.get(batch_url), ".notice strong") == [expected_title]


async def test_payment_triggers_push_delivery(admin_client, batch_url, task_queue):
    await admin_client.post(f"{batch_url}/pay", PAYMENT)

    assert task_queue.triggered_tasks == [TaskName.DELIVER_PUSHES]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("paid_on", "16/06/2026"),
        ("paid_on", "14/06/2026"),
        ("payment_reference", " "),
        ("payment_reference", "x" * 101),
    ],
)
async def test_refused_payment_keeps_the_typed_value(admin_client, batch_url, name, value):
    response = await admin_client.post(f"{batch_url}/pay", PAYMENT | {name: value})

    assert list(get_field_errors(response)) == [name]
    assert parse_page(response).select_one(f"#{name}")["value"] == value


async def test_discard_after_export_asks_for_a_reason(admin_client, batch_url):
    await admin_client.post(f"{batch_url}/exports/workbook")

    response = await admin_client.post(f"{batch_url}/discard", {"discard_reason": " "})

    assert list(get_field_errors(response)) == ["discard_reason"]


@pytest.mark.parametrize("action_path", ["pay", "exports/payroll"])
async def test_action_on_a_discarded_batch_is_a_conflict(admin_client, batch_url, action_path):
    await admin_client.post(f"{batch_url}/discard")

    response = await admin_client.post(f"{batch_url}/{action_path}", PAYMENT)

    assert (response.status_code, get_texts(response, "h2")) == (409, ["This batch was discarded"])


async def test_unknown_batch_is_not_found(admin_client):
    response = await admin_client.get(f"/admin/payments/{uuid4()}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("action_path", "values", "expected_changes"),
    [
        ("exports/claims", {}, ["File: Claims CSV"]),
        ("pay", PAYMENT, ["Payment date: 15 Jun 2026", "Payment reference: EFT-1"]),
        ("discard", {"discard_reason": "Wrong month"}, ["Reason: Wrong month"]),
    ],
)
async def test_creation_and_each_action_are_audited(
    admin_client, batch_url, action_path, values, expected_changes
):
    await admin_client.post(f"{batch_url}/{action_path}", values)

    response = await admin_client.get("/admin/audit")
    assert set(get_texts(response, ".changes li")) == {
        "Claims approved up to: 15 Jun 2026",
        "Claims: 1",
        "Control total: RM120.00",
        *expected_changes,
    }
