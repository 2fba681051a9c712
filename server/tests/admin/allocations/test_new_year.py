from unittest.mock import ANY

import pytest

from tests.support.pages import get_field_errors, get_form_values, get_table_rows

NEXT_YEAR_URL = "/admin/allocations/new-year/2027"


@pytest.mark.parametrize(("limit_sen", "expected_year"), [(None, "2026"), (100_000, "2027")])
async def test_default_year_is_first_one_not_started(
    admin_client, accounts, limit_sen, expected_year
):
    await accounts.create_member(limit_sen=limit_sen)

    response = await admin_client.get("/admin/allocations/new-year")

    assert response.url.path.endswith(expected_year)


async def test_form_defaults_to_most_frequent_limit_of_category(admin_client, accounts):
    for limit_sen in (100_000, 100_000, 500_000):
        await accounts.create_member(name="Aminah", limit_sen=limit_sen)
    await accounts.create_member(name="Lim", staff_category='P&P "41"', limit_sen=80_050)

    response = await admin_client.submit_form(NEXT_YEAR_URL)

    assert [row[1] for row in get_table_rows(response)] == [*["RM1,000.00"] * 3, "RM800.50"]


async def test_category_has_one_limit_in_any_letter_case(admin_client, accounts):
    await accounts.create_member(staff_category="Sokongan")
    await accounts.create_member(staff_category="SOKONGAN", limit_sen=None)

    response = await admin_client.submit_form(NEXT_YEAR_URL)

    assert [row[1] for row in get_table_rows(response)] == ["RM1,000.00"] * 2


async def test_category_added_after_form_was_loaded_requires_limit(admin_client, accounts, member):
    values = get_form_values(await admin_client.get(NEXT_YEAR_URL))
    await accounts.create_member(staff_category="A1")

    response = await admin_client.post(NEXT_YEAR_URL, values)

    assert list(get_form_values(response).values()) == [ANY, "", "1,000.00"]
    assert list(get_field_errors(response).values()) == ["This cannot be empty."]


@pytest.mark.parametrize("year", [2025, 2028])
async def test_only_current_and_next_year_can_be_started(admin_client, year):
    response = await admin_client.post(f"/admin/allocations/new-year/{year}")

    assert response.status_code == 404
