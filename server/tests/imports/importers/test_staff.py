import pytest
from sqlmodel import select

from pulih.auth.models import PasswordLink
from pulih.auth.password_links import create_password_link
from pulih.members.models import Member, User
from tests.support.import_files import list_problems

HEADINGS = "member_no,name,email,staff_category"
ALI = "S1,Ali,ali@contoh.example,Sokongan"
OPTIONAL_FIELDS = (User.roles, Member.card_valid_year, User.locale, User.is_active)


@pytest.fixture
def create_ali(accounts):
    async def create_ali(**fields):
        return await accounts.create_member(
            member_no="S1",
            name="Ali",
            email="ali@contoh.example",
            staff_category="Sokongan",
            **fields,
        )

    return create_ali


@pytest.fixture
def load_optional_fields(session):
    async def load_optional_fields():
        return (await session.exec(select(*OPTIONAL_FIELDS).join_from(User, Member))).one()

    return load_optional_fields


async def test_new_staff_member_is_stored_as_written(import_lines, select_rows):
    await import_lines(
        "staff", HEADINGS, "00123,Nur'ain @ Devi a/p Raman,AIN@contoh.example,Gred 41"
    )

    assert await select_rows(Member.member_no, Member.staff_category) == [("00123", "Gred 41")]
    assert await select_rows(User.name, User.email, User.password_hash, User.is_administrator) == [
        ("Nur'ain @ Devi a/p Raman", "ain@contoh.example", None, False)
    ]


async def test_new_staff_member_gets_the_defaults(import_lines, load_optional_fields):
    await import_lines("staff", HEADINGS, ALI)

    assert await load_optional_fields() == (["member"], 2026, "en", True)


async def test_malay_headings_and_values_are_read(import_lines, load_optional_fields):
    await import_lines(
        "staff",
        "No. Staf,Nama Penuh,E-mel,Kategori,Peranan,Tahun Sah Kad,Bahasa,Aktif",
        f"{ALI},Pelulus dan PENGESAH,2028,Melayu,Tidak",
    )

    assert await load_optional_fields() == (["member", "verifier", "approver"], 2028, "ms", False)


async def test_absent_optional_columns_keep_stored_values(
    create_ali, import_lines, load_optional_fields
):
    await create_ali(roles=["verifier"], card_valid_year=2030, locale="ms", is_active=False)

    await import_lines("staff", HEADINGS, "s1,Ali bin Abu,ali@contoh.example,Sokongan")

    assert await load_optional_fields() == (["member", "verifier"], 2030, "ms", False)


async def test_blank_optional_cells_remove_only_reviewer_roles(
    create_ali, import_lines, load_optional_fields
):
    await create_ali(roles=["verifier"], card_valid_year=2030, locale="ms", is_active=False)

    await import_lines("staff", f"{HEADINGS},roles,card_valid_year,locale,is_active", f"{ALI},,,,")

    assert await load_optional_fields() == (["member"], 2030, "ms", False)


async def test_absent_row_leaves_its_staff_member_active(create_ali, import_lines, select_rows):
    await create_ali()

    await import_lines("staff", HEADINGS, "S2,Siti,siti@contoh.example,Sokongan")

    assert await select_rows(User.name, User.is_active) == [("Ali", True), ("Siti", True)]


@pytest.mark.parametrize(
    ("line", "expected_problems"),
    [
        ("s1,Siti,siti@contoh.example,A,", [("member_no", "repeated_member_no")]),
        ("S2,Siti,ALI@contoh.example,A,", [("email", "repeated_email")]),
        ("S2,#REF!,siti@contoh.example,A,", [("name", "spreadsheet_error")]),
        ("S2,Siti,Dr,siti@contoh.example,A,member", [("", "split_value")]),
        ("S2,,siti@contoh.example,A,penyelia", [("name", "required"), ("roles", "invalid_role")]),
    ],
)
async def test_invalid_row_names_each_column_and_cause(import_lines, line, expected_problems):
    report = await import_lines("staff", f"{HEADINGS},roles", ALI, line)

    assert list_problems(report) == [(3, *problem) for problem in expected_problems]


async def test_email_of_another_staff_member_is_refused(create_ali, import_lines):
    await create_ali()

    report = await import_lines("staff", HEADINGS, "S2,Siti,ali@contoh.example,Sokongan")

    assert list_problems(report) == [(2, "email", "duplicate_email")]


async def test_email_of_an_administrator_cannot_replace_a_members(
    accounts, create_ali, import_lines
):
    await accounts.create_administrator(email="hr@contoh.example")
    await create_ali(password_hash=None)

    report = await import_lines("staff", HEADINGS, "S1,Ali,hr@contoh.example,Sokongan")

    assert list_problems(report) == [(2, "email", "duplicate_email")]


async def test_email_of_an_activated_account_cannot_change(create_ali, import_lines):
    await create_ali()

    report = await import_lines("staff", HEADINGS, "S1,Ali,other@contoh.example,Sokongan")

    assert list_problems(report) == [(2, "email", "activated_email")]


async def test_corrected_email_withdraws_the_invitation(
    create_ali, import_lines, select_rows, session, settings, now
):
    ali = await create_ali(password_hash=None, invited_at=now)
    await create_password_link(session, ali.user.id, settings, now)
    await session.commit()

    await import_lines("staff", HEADINGS, "S1,Ali,other@contoh.example,Sokongan")

    assert await select_rows(User.email, User.invited_at) == [("other@contoh.example", None)]
    assert await select_rows(PasswordLink.user_id) == []


async def test_deactivation_ends_sessions_permanently(create_ali, import_lines, client):
    ali = await create_ali()

    await import_lines("staff", f"{HEADINGS},is_active", f"{ALI},no")
    await import_lines("staff", f"{HEADINGS},is_active", f"{ALI},yes")

    assert (await client.get("/me", headers=ali.headers)).status_code == 401


async def test_administrator_gains_a_staff_record(accounts, import_lines, select_rows):
    administrator = await accounts.create_administrator(email="ali@contoh.example")

    await import_lines("staff", HEADINGS, ALI, actor=administrator)

    assert await select_rows(Member.user_id) == [administrator.user.id]
    assert await select_rows(User.roles, User.is_administrator) == [(["member"], True)]


@pytest.mark.parametrize(
    ("heading", "cell", "expected_cause"),
    [("roles", "approver", "own_roles"), ("is_active", "no", "own_deactivation")],
)
async def test_administrator_cannot_change_their_own_access(
    accounts, import_lines, heading, cell, expected_cause
):
    actor = await accounts.create_administrator(email="ali@contoh.example")

    report = await import_lines("staff", f"{HEADINGS},{heading}", f"{ALI},{cell}", actor=actor)

    assert list_problems(report) == [(2, heading, expected_cause)]


async def test_administrator_cannot_change_their_own_category(create_ali, import_lines):
    actor = await create_ali(is_administrator=True)

    report = await import_lines("staff", HEADINGS, ALI.replace("Sokongan", "Jusa"), actor=actor)

    assert list_problems(report) == [(2, "staff_category", "own_category")]


@pytest.mark.parametrize("status", ["TETAP", "Berkahwin"])
async def test_status_with_another_meaning_leaves_a_leaver_unchanged(
    create_ali, import_lines, status
):
    await create_ali(is_active=False)

    report = await import_lines("staff", f"{HEADINGS},Status", f"{ALI},{status}")

    assert report.counts.unchanged_count == 1


async def test_category_keeps_its_stored_letter_case(create_ali, import_lines, select_rows):
    await create_ali()

    await import_lines("staff", HEADINGS, "S2,Abu,abu@contoh.example,SOKONGAN")

    assert await select_rows(Member.staff_category) == ["Sokongan", "Sokongan"]
