import pytest

from dev.sample_centres import SAMPLE_CENTRES_PATH, add_sample_centres
from pulih.centres.models import TreatmentCentre
from tests.support.centres import list_centre_names
from tests.support.import_files import list_problems

HEADINGS = "centre_code,name,postcode,type,lat,lng"
KEY_FIELDS = (TreatmentCentre.centre_code, TreatmentCentre.name, TreatmentCentre.postcode)


@pytest.fixture
def import_keys(import_lines):
    async def import_keys(*keys):
        return await import_lines("centres", HEADINGS, *(f"{key},clinic,3,101" for key in keys))

    return import_keys


async def test_registry_row_is_cleaned(import_lines, select_rows):
    await import_lines(
        "centres",
        "KOD_FASILITI,NEGERI,KATEGORI_FASILITI,NAMA,POSKOD,TELEFON,PANEL,LATITUD,LONGITUD",
        '11-02,KEDAH,KLINIK PERGIGIAN,"KP KUALA\n KETIL",9300,-,Ya,5.6,100.65',
    )

    centre = TreatmentCentre
    assert await select_rows(
        *KEY_FIELDS, centre.state, centre.type, centre.phone, centre.is_panel
    ) == [("11-02", "KP KUALA KETIL", "09300", "Kedah", "dental", None, True)]


async def test_changed_centre_is_found_by_its_new_postcode(import_keys, client, member):
    await import_keys("K1,Klinik A,43000")
    await import_keys("K1,Klinik A,88000")

    response = await client.get("/centres?q=88000", headers=member.headers)

    assert list_centre_names(response.json()) == ["Klinik A"]


@pytest.mark.parametrize(
    ("stored_key", "imported_key", "expected_rows"),
    [
        ("K1,A,43000", "k1,B,50000", [("K1", "B", "50000")]),
        (",A,43000", ",a,43000", [(None, "a", "43000")]),
        (",A,43000", "K1,A,43000", [("K1", "A", "43000")]),
        ("K1,A,43000", ",A,43000", [("K1", "A", "43000")]),
        (",A,43000", ",A,50000", [(None, "A", "43000"), (None, "A", "50000")]),
        ("K1,A,43000", "K2,A,43000", [("K1", "A", "43000"), ("K2", "A", "43000")]),
    ],
)
async def test_centre_is_keyed_by_code_else_by_name_and_postcode(
    import_keys, select_rows, stored_key, imported_key, expected_rows
):
    await import_keys(stored_key)

    await import_keys(imported_key)

    assert await select_rows(*KEY_FIELDS) == expected_rows


async def test_absent_optional_columns_keep_stored_values(import_keys, import_lines, select_rows):
    await import_keys("K1,A,43000")

    await import_lines("centres", "name,type,lat,lng", "A,hospital,3,101")

    assert await select_rows(*KEY_FIELDS, TreatmentCentre.type) == [
        ("K1", "A", "43000", "hospital")
    ]


async def test_row_that_matches_several_centres_is_refused(import_keys):
    await import_keys("K1,A,43000", "K2,A,43000")

    assert list_problems(await import_keys(",A,43000")) == [(2, "name", "ambiguous_centre")]


@pytest.mark.parametrize(
    ("keys", "expected_problem"),
    [
        (("K1,A,43000", "K1,B,50000"), (3, "centre_code", "repeated_centre_code")),
        ((",A,43000", ",a,43000"), (3, "name", "repeated_centre")),
    ],
)
async def test_repeated_key_is_refused(import_keys, keys, expected_problem):
    assert list_problems(await import_keys(*keys)) == [expected_problem]


@pytest.mark.parametrize(("position", "expected_heading"), [("46.2,101", "lat"), ("5,107", "lng")])
async def test_position_outside_malaysia_is_refused(import_lines, position, expected_heading):
    report = await import_lines("centres", "name,type,lat,lng", f"A,clinic,{position}")

    assert list_problems(report) == [(2, expected_heading, "outside_malaysia")]


async def test_sample_centres_satisfy_the_import_rules(session, import_content):
    add_sample_centres(session)
    await session.commit()

    report = await import_content("centres", SAMPLE_CENTRES_PATH.read_bytes())

    assert report.counts.unchanged_count == report.counts.total_count
