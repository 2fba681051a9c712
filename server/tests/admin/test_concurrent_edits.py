from sqlmodel import select

from pulih.allocations.models import Allocation
from pulih.members.models import Dependant, User
from tests.support.centres import build_centre
from tests.support.pages import get_field_errors, get_form_values


async def submit_stale_form(admin_client, url, *, concurrent_changes, changes):
    stale_values = get_form_values(await admin_client.get(url))
    await admin_client.submit_form(url, **concurrent_changes)
    return await admin_client.post(url, stale_values | changes)


async def submit_conflicting_limit(admin_client, account):
    return await submit_stale_form(
        admin_client,
        f"/admin/allocations/2026/{account.user.id}",
        concurrent_changes={"limit_sen": "2000", "change_reason": "Promotion"},
        changes={"limit_sen": "1500", "change_reason": "Correction"},
    )


async def test_stale_staff_form_keeps_withdrawn_role(admin_client, verifier, session):
    await submit_stale_form(
        admin_client,
        f"/admin/staff/{verifier.user.id}/edit",
        concurrent_changes={"is_verifier": None},
        changes={"name": "Aminah"},
    )

    user = await session.get_one(User, verifier.user.id)
    assert (user.name, user.roles) == ("Aminah", ["member"])


async def test_stale_dependant_form_keeps_deactivation(admin_client, accounts, member, session):
    dependant = await accounts.create_dependant(member)

    await submit_stale_form(
        admin_client,
        f"/admin/staff/{member.user.id}/dependants/{dependant.id}",
        concurrent_changes={"is_active": None},
        changes={"name": "Sofia"},
    )

    statement = select(Dependant.name, Dependant.is_active)
    assert (await session.exec(statement)).all() == [("Sofia", False)]


async def test_conflicts_name_the_stored_values(admin_client, session):
    centre = build_centre("Klinik Mawar", 3.1, 101.7, town="Kajang")
    session.add(centre)
    await session.commit()

    response = await submit_stale_form(
        admin_client,
        f"/admin/centres/{centre.id}",
        concurrent_changes={"name": "Klinik Melur", "type": "dental", "town": ""},
        changes={"name": "Klinik Melur", "type": "optical", "town": "Bangi"},
    )

    assert get_field_errors(response) == {
        "type": "Someone has just changed this to “Dental”. Save again to replace it.",
        "town": "Someone has just cleared this. Save again to keep your entry.",
    }


async def test_conflict_keeps_typed_text_and_stored_limit(admin_client, member, session):
    response = await submit_conflicting_limit(admin_client, member)

    values = get_form_values(response)
    assert (values["limit_sen"], values["change_reason"]) == ("1500", "Correction")
    assert (await session.exec(select(Allocation.limit_sen))).all() == [200_000]


async def test_second_submit_resolves_conflict(admin_client, member, session):
    response = await submit_conflicting_limit(admin_client, member)

    await admin_client.post(response.url.path, get_form_values(response))

    assert (await session.exec(select(Allocation.limit_sen))).all() == [150_000]
