from tests.support.pages import get_table_rows, get_texts


async def test_totals_cover_only_selected_year(admin_client, accounts, member, verifier):
    await accounts.create_allocation(member, year=2025, spent_sen=12_000)
    await accounts.create_allocation(verifier, year=2025, limit_sen=50_000, pending_sen=500)

    response = await admin_client.get("/admin/allocations", year=2025)

    assert get_texts(response, ".stat-value") == ["RM1,500.00", "RM120.00", "RM5.00"]


async def test_unallocated_filter_omits_leavers(admin_client, accounts, member):
    await accounts.create_member(name="Lim", member_no="S1", limit_sen=None)
    await accounts.create_member(limit_sen=None, is_active=False)

    response = await admin_client.get("/admin/allocations", unallocated=True)

    assert get_table_rows(response) == [["Lim S1 · Academic", "No allocation"]]
