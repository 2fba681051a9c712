import pytest
from sqlmodel import select

from pulih.admin.drafts import DRAFT_LIFETIME, delete_expired_drafts
from pulih.admin.models import FormDraft
from pulih.admin.sign_in import SESSION_LIFETIME
from pulih.members.models import User
from tests.support.accounts import PASSWORD
from tests.support.admin import sign_in_administrator
from tests.support.pages import get_form_values, get_texts, parse_page

STORED_NAME = "Siti Aminah"
TYPED_NAME = 'Siti "Ina" <b> Nur\'aini 陈'


def get_input_value(response, name):
    return parse_page(response).select_one(f"main [name={name}]").get("value")


@pytest.fixture
async def staff(accounts):
    return await accounts.create_member(name=STORED_NAME, roles=["verifier"])


@pytest.fixture
async def form_page(admin_client, staff):
    return await admin_client.get(f"/admin/staff/{staff.user.id}/edit")


@pytest.fixture
def submit_page(client):
    """Returns a function that submits a loaded page's form with the tokens in that page."""

    async def submit_page(page, url=None, **changes):
        tokens = parse_page(page).select("main [name$=_token]")
        values = get_form_values(page) | {token["name"]: token["value"] for token in tokens}
        data = {name: value for name, value in (values | changes).items() if value is not None}
        return await client.post(url or page.url, data=data, follow_redirects=True)

    return submit_page


@pytest.fixture
async def sign_in_page(form_page, submit_page, clock):
    """The response to an edit that is submitted after the session expired."""
    clock.advance_time(SESSION_LIFETIME)
    return await submit_page(form_page, name=TYPED_NAME, is_verifier=None, is_approver="on")


@pytest.fixture
def sign_in(sign_in_page, submit_page):
    async def sign_in(account, password=PASSWORD):
        return await submit_page(sign_in_page, email=account.user.email, password=password)

    return sign_in


@pytest.fixture
def load_user(session, staff):
    async def load_user():
        return await session.get_one(User, staff.user.id)

    return load_user


async def test_sign_in_page_says_that_nothing_was_saved(sign_in_page):
    assert get_texts(sign_in_page, ".notice") == [
        "Not saved yet. Your sign-in has ended. Sign in again to carry on where you were."
    ]


async def test_form_is_restored_after_sign_in(sign_in, administrator):
    response = await sign_in(administrator)

    values = get_form_values(response)
    assert [values.get(name) for name in ("name", "is_verifier", "is_approver")] == [
        TYPED_NAME,
        None,
        "on",
    ]
    assert get_texts(response, ".notice strong") == ["Not saved yet."]


async def test_sign_in_does_not_apply_the_draft(sign_in, administrator, load_user):
    await sign_in(administrator)

    assert (await load_user()).name == STORED_NAME


async def test_restored_form_saves_only_its_edited_fields(
    sign_in, administrator, submit_page, accounts, staff, load_user
):
    await accounts.update_user(staff, email="changed@example.org")

    await submit_page(await sign_in(administrator))

    user = await load_user()
    assert (user.name, user.email) == (TYPED_NAME, "changed@example.org")


async def test_draft_outlasts_an_incorrect_password(sign_in, administrator):
    await sign_in(administrator, "incorrect")

    assert get_input_value(await sign_in(administrator), "name") == TYPED_NAME


async def test_other_administrator_does_not_get_the_draft(sign_in, accounts):
    response = await sign_in(await accounts.create_administrator())

    assert get_input_value(response, "name") == STORED_NAME


async def test_draft_is_restored_once(sign_in, administrator, client):
    restored_page = await sign_in(administrator)

    assert get_input_value(await client.get(restored_page.url), "name") == STORED_NAME


async def test_draft_does_not_fill_another_form(sign_in_page, client, administrator):
    query = sign_in_page.url.params["next"].partition("?")[2]
    await sign_in_administrator(client, administrator)

    assert get_input_value(await client.get(f"/admin/staff/new?{query}"), "name") is None


async def test_expired_draft_is_not_restored(sign_in, administrator, clock):
    clock.advance_time(DRAFT_LIFETIME)

    assert get_input_value(await sign_in(administrator), "name") == STORED_NAME


@pytest.mark.parametrize(("age", "expected_count"), [(DRAFT_LIFETIME / 2, 1), (DRAFT_LIFETIME, 0)])
async def test_cleanup_deletes_only_expired_drafts(
    sign_in_page, session, clock, age, expected_count
):
    await delete_expired_drafts(session, clock.get_current_time() + age)

    assert len((await session.exec(select(FormDraft))).all()) == expected_count


async def test_repeated_submission_replaces_the_draft(
    sign_in, administrator, form_page, submit_page
):
    await submit_page(form_page, name="Siti\x00Nur")

    assert get_input_value(await sign_in(administrator), "name") == "Siti\x00Nur"


@pytest.mark.parametrize(
    ("url", "field_name"),
    [
        ("/admin/centres/new", "address"),
        ("/admin/payments", "cutoff_date"),
        ("/admin/allocations/2026/{user_id}", "change_reason"),
    ],
)
async def test_form_is_restored_after_a_sign_in_in_another_tab(
    admin_client, client, administrator, staff, submit_page, url, field_name
):
    page = await admin_client.get(url.format(user_id=staff.user.id))
    await sign_in_administrator(client, administrator)

    response = await submit_page(page, **{field_name: "31/05/2026"})

    assert (response.status_code, get_input_value(response, field_name)) == (200, "31/05/2026")


async def test_form_is_refused_in_another_administrators_session(
    form_page, client, accounts, submit_page
):
    await sign_in_administrator(client, await accounts.create_administrator())

    response = await submit_page(form_page, name=TYPED_NAME)

    assert response.status_code == 403


async def test_draft_token_of_another_path_is_refused(form_page, submit_page):
    response = await submit_page(form_page, "/admin/staff/new", csrf_token=None)

    assert response.status_code == 403


async def test_draft_token_with_a_changed_user_stores_nothing(
    form_page, submit_page, administrator, staff, session, clock
):
    token = get_input_value(form_page, "draft_token")
    clock.advance_time(SESSION_LIFETIME)

    await submit_page(
        form_page, draft_token=token.replace(str(administrator.user.id), str(staff.user.id))
    )

    assert (await session.exec(select(FormDraft))).all() == []
