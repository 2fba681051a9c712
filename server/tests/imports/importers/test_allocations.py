import pytest

from pulih.allocations.models import Allocation
from tests.support.import_files import list_problems

HEADINGS = "member_no,year,limit_rm"
AMOUNTS = (Allocation.year, Allocation.limit_sen, Allocation.spent_sen, Allocation.pending_sen)


@pytest.fixture(autouse=True)
async def account(accounts):
    account = await accounts.create_member(member_no="S1", limit_sen=None)
    await accounts.create_allocation(
        account, year=2026, limit_sen=100_000, spent_sen=30_000, pending_sen=15_000
    )
    return account


async def test_only_limits_are_written(import_lines, select_rows):
    await import_lines(
        "allocations",
        f"{HEADINGS},spent_sen,pending_sen",
        "S1,2026,450,1,1",
        'S1,2027,"RM 1,500.00",1,1',
    )

    assert await select_rows(*AMOUNTS) == [(2026, 45_000, 30_000, 15_000), (2027, 150_000, 0, 0)]


async def test_limit_below_spent_and_pending_names_the_minimum(import_lines):
    report = await import_lines("allocations", HEADINGS, "S1,2026,449.99")

    assert list_problems(report) == [(2, "limit_rm", "below_minimum")]
    assert report.problems[0].parameters == {"minimum": "RM450.00"}


async def test_repeated_staff_number_and_year_is_refused(import_lines):
    report = await import_lines("allocations", HEADINGS, "S1,2027,100", "s1,2027,200")

    assert list_problems(report) == [(3, "member_no", "repeated_allocation")]


@pytest.mark.parametrize(
    ("line", "expected_problems"),
    [
        ("S1,2026,1000", []),
        ("S1,2026,9000", [(2, "limit_rm", "own_limit")]),
        ("S1,2027,9000", [(2, "limit_rm", "own_limit")]),
    ],
)
async def test_administrator_cannot_change_their_own_limit(
    account, import_lines, line, expected_problems
):
    report = await import_lines("allocations", HEADINGS, line, actor=account)

    assert list_problems(report) == expected_problems
