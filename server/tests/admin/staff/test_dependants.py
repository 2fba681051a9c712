import pytest

from tests.support.audit import list_audit_entries
from tests.support.pages import get_field_errors, get_table_rows

DEPENDANT_VALUES = {"name": "Adam", "relation": "child", "birth_date": "03/04/2015"}


def build_url(account, suffix="new"):
    return f"/admin/staff/{account.user.id}/dependants/{suffix}"


async def test_birth_date_is_read_day_first(admin_client, member):
    response = await admin_client.post(build_url(member), DEPENDANT_VALUES)

    assert get_table_rows(response)[-1] == ["Adam Child", "3 Apr 2015", "Covered"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "SOFIA"),
        ("relation", ""),
        ("birth_date", "16/06/2026"),
        ("coverage_end_date", "02/04/2015"),
    ],
)
async def test_invalid_value_is_reported_at_its_field(
    admin_client, accounts, member, field_name, value
):
    await accounts.create_dependant(member, name="Sofia")

    response = await admin_client.post(build_url(member), DEPENDANT_VALUES | {field_name: value})

    assert list(get_field_errors(response)) == [field_name]


async def test_deactivation_changes_only_active_flag(admin_client, accounts, member, session):
    dependant = await accounts.create_dependant(member)

    await admin_client.submit_form(build_url(member, dependant.id), is_active=None)

    [entry] = await list_audit_entries(session)
    assert (entry.before, entry.after) == ({"is_active": True}, {"is_active": False})


async def test_dependant_of_another_member_is_not_found(admin_client, accounts, member, verifier):
    dependant = await accounts.create_dependant(verifier)

    response = await admin_client.post(build_url(member, dependant.id), DEPENDANT_VALUES)

    assert response.status_code == 404
