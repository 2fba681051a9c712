import pytest

from pulih.members.models import Member
from tests.support.commands import run_command
from tests.support.import_files import build_csv

HEADINGS = "No. Staf,Nama,E-mel,Kategori"
VALID_LINE = "S1,Ali,ali@contoh.example,Sokongan"
INVALID_LINE = "S2,Faiz,faiz.contoh.example,Sokongan"


@pytest.fixture
def run_import(command_environment, tmp_path):
    async def run_import(lines, *options):
        path = tmp_path / "staff.csv"
        path.write_bytes(build_csv(*lines))
        return await run_command("import", "staff", path, *options)

    return run_import


@pytest.mark.parametrize(
    ("lines", "options", "expected_exit_code", "expected_member_numbers"),
    [
        ([VALID_LINE], [], 0, ["S1"]),
        ([VALID_LINE], ["--dry-run"], 0, []),
        ([VALID_LINE, INVALID_LINE], [], 1, []),
        ([VALID_LINE, INVALID_LINE], ["--dry-run"], 1, []),
        ([VALID_LINE, INVALID_LINE], ["--skip-invalid"], 0, ["S1"]),
    ],
)
async def test_options_decide_what_is_saved(
    run_import, select_rows, lines, options, expected_exit_code, expected_member_numbers
):
    result = await run_import([HEADINGS, *lines], *options)

    assert result.exit_code == expected_exit_code
    assert await select_rows(Member.member_no) == expected_member_numbers


async def test_report_goes_to_stdout_and_progress_to_stderr(run_import):
    result = await run_import([HEADINGS, VALID_LINE, INVALID_LINE], "--skip-invalid")

    assert result.stdout.splitlines() == [
        'Row 3, E-mel "faiz.contoh.example": This is not an email address.',
        "Rows: 1 new, 0 changed, 0 unchanged, 1 invalid.",
        "Import complete.",
    ]
    assert "Saving" in result.stderr


async def test_refused_file_prints_its_cause(run_import):
    result = await run_import(["No. Staf,Nama,Kategori", "S1,Ali,Sokongan"])

    assert result.exit_code == 1
    assert "Error: Missing from the headings on row 1: Email (email)." in result.stderr
