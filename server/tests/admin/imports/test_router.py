import pytest
from sqlmodel import select

from pulih.enums import Locale
from pulih.imports.models import ImportKind
from pulih.imports.reading.headings import HeadingMatcher
from pulih.imports.service import list_columns
from pulih.limits import MAX_IMPORT_BYTES
from pulih.members.models import Member
from tests.support.admin import sign_in_administrator
from tests.support.import_files import build_csv
from tests.support.pages import get_field_errors, get_table_rows, get_texts

HEADINGS = "No. Staf,Nama,E-mel,Kategori"
VALID_LINE = "S1,Ali,ali@contoh.example,Sokongan"
INVALID_LINE = "S2,Faiz,<b>faiz</b>,Sokongan"


@pytest.fixture
def upload_file(admin_client):
    async def upload_file(content, kind="staff"):
        files = {"file": ("Senarai Staf.csv", content)}
        return await admin_client.post(f"/admin/imports?kind={kind}", files=files)

    return upload_file


@pytest.fixture
def upload_staff(upload_file):
    async def upload_staff(*lines):
        return await upload_file(build_csv(HEADINGS, *lines))

    return upload_staff


async def list_member_numbers(session):
    return (await session.exec(select(Member.member_no))).all()


@pytest.mark.parametrize("locale", Locale)
@pytest.mark.parametrize("kind", ImportKind)
async def test_upload_page_shows_an_accepted_heading_per_column(admin_client, now, kind, locale):
    columns = list_columns(kind, now)

    response = await admin_client.get("/admin/imports", kind=kind.value, lang=locale.value)

    matches = HeadingMatcher(columns).match_row(get_texts(response, "td strong"))
    assert matches == {column.name: [index] for index, column in enumerate(columns)}


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
@pytest.mark.parametrize("kind", ImportKind)
async def test_template_is_valid_except_for_its_example_keys(
    admin_client, upload_file, kind, extension
):
    template = await admin_client.get(f"/admin/imports/templates/{kind}.{extension}")

    response = await upload_file(template.content, kind)

    assert get_texts(response, "td strong") == ["EXAMPLE-1", "EXAMPLE-2"]
    assert get_texts(response, ".stat")[-1] == "Need fixing 2"


async def test_preview_counts_rows_by_outcome(upload_staff):
    response = await upload_staff(VALID_LINE, INVALID_LINE)

    assert get_texts(response, ".stat") == ["New 1", "Changed 0", "Unchanged 0", "Need fixing 1"]


@pytest.fixture
async def dependant_preview(upload_file, accounts):
    await accounts.create_member(member_no="S1")
    content = build_csv("member_no,name,relation,birth_date", "S1,Adam,child,03/04/2015")
    return await upload_file(content, "dependants")


async def test_preview_shows_how_dates_are_read(dependant_preview):
    assert get_texts(dependant_preview, ".notice") == [
        "Check the day and month. “03/04/2015” on row 2 is read as 3 Apr 2015."
    ]


async def test_preview_with_a_date_example_is_applied(admin_client, dependant_preview):
    response = await admin_client.post(dependant_preview.url)

    assert get_texts(response, ".notice strong") == ["1 record was saved."]


async def test_preview_lists_problems_first(upload_staff):
    response = await upload_staff(VALID_LINE, INVALID_LINE)

    assert get_table_rows(response) == [
        ["3", "E-mel", "<b>faiz</b>", "This is not an email address."]
    ]


async def test_preview_saves_nothing(upload_staff, session):
    await upload_staff(VALID_LINE)

    assert await list_member_numbers(session) == []


async def test_problems_follow_the_administrators_language(admin_client, upload_staff):
    preview = await upload_staff(INVALID_LINE)

    response = await admin_client.post(
        "/admin/language", {"locale": "ms", "next": preview.url.path}
    )

    assert get_table_rows(response)[0][-1] == "Ini bukan alamat e-mel."


async def test_changed_tab_shows_before_and_after(accounts, admin_client, upload_staff):
    await accounts.create_member(member_no="S1", name="Ali", email="ali@contoh.example")
    preview = await upload_staff(VALID_LINE, INVALID_LINE)

    response = await admin_client.get(preview.url, tab="changed")

    assert get_table_rows(response) == [["2", "Ali (S1)", "Staff category: Academic to Sokongan"]]


async def test_long_list_is_paged(admin_client, upload_staff):
    preview = await upload_staff(*[INVALID_LINE] * 51)

    response = await admin_client.get(preview.url, page=2)

    assert [row[0] for row in get_table_rows(response)] == ["52"]


async def test_preview_names_ignored_columns(upload_file):
    response = await upload_file(build_csv(f"{HEADINGS},Jabatan", f"{VALID_LINE},Kewangan"))

    assert get_texts(response, ".notice") == ["Columns not imported: Jabatan"]


@pytest.mark.parametrize(
    ("form", "expected_member_numbers"), [({}, []), ({"skip_invalid": "on"}, ["S1"])]
)
async def test_invalid_rows_are_skipped_only_on_request(
    admin_client, upload_staff, session, form, expected_member_numbers
):
    preview = await upload_staff(VALID_LINE, INVALID_LINE)

    await admin_client.post(preview.url, form)

    assert await list_member_numbers(session) == expected_member_numbers


async def test_second_confirmation_shows_the_first_result(admin_client, upload_staff):
    preview = await upload_staff(VALID_LINE)
    await admin_client.post(preview.url)

    response = await admin_client.post(preview.url)

    assert get_texts(response, "h1, .stat")[:2] == ["Imported Senarai Staf.csv", "New 1"]


async def test_outdated_preview_is_renewed_instead_of_applied(accounts, admin_client, upload_staff):
    preview = await upload_staff(VALID_LINE)
    await accounts.create_member(member_no="S1", email="ali@contoh.example")

    response = await admin_client.post(preview.url)

    assert get_texts(response, ".notice strong, .stat")[:3] == [
        "Nothing was saved.",
        "New 0",
        "Changed 1",
    ]


async def test_another_administrator_cannot_apply_an_upload(accounts, client, upload_staff):
    preview = await upload_staff(VALID_LINE)
    client.cookies.clear()
    other_client = await sign_in_administrator(client, await accounts.create_administrator())

    assert (await other_client.post(preview.url)).status_code == 404


@pytest.mark.parametrize(
    ("byte_count", "expected_error"),
    [(0, "The file is empty."), (MAX_IMPORT_BYTES + 1, "The file is larger than 20 MB.")],
)
async def test_refused_file_shows_its_cause_at_the_field(upload_file, byte_count, expected_error):
    response = await upload_file(bytes(byte_count))

    assert response.status_code == 422
    assert get_field_errors(response)["file"].startswith(expected_error)


async def test_form_without_a_file_asks_for_one(admin_client):
    response = await admin_client.post("/admin/imports?kind=staff")

    assert get_field_errors(response) == {"file": "Choose a file first."}
