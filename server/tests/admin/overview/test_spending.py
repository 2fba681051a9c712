from datetime import UTC, date, datetime

import pytest

from pulih.admin.overview.spending import compute_axis_ticks, load_spending_chart


async def test_approval_counts_in_its_malaysian_month(session, claims, member, clock):
    clock.set_time(datetime(2026, 5, 31, 15, 59, tzinfo=UTC))
    await claims.create_claim(member, "approved", approved_sen=12_000)
    clock.set_time(datetime(2026, 5, 31, 16, 0, tzinfo=UTC))
    await claims.create_claim(member, "approved", approved_sen=500)

    chart = await load_spending_chart(session, date(2026, 6, 15))

    assert list(chart.approved_sen_by_month.values()) == [*[0] * 10, 12_000, 500]


async def test_chart_ends_with_current_month(session):
    chart = await load_spending_chart(session, date(2027, 1, 31))

    months = list(chart.approved_sen_by_month)
    assert (months[0], months[-1]) == (date(2026, 2, 1), date(2027, 1, 1))


@pytest.mark.parametrize(
    ("max_value_sen", "expected_last_tick"), [(0, 4_000), (40_000, 40_000), (40_001, 60_000)]
)
def test_axis_ends_at_round_amount(max_value_sen, expected_last_tick):
    assert compute_axis_ticks(max_value_sen)[-1] == expected_last_tick
