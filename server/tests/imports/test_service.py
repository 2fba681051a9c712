import pytest
from sqlmodel import update

from pulih.allocations.models import Allocation
from pulih.audit.models import AuditEntry
from pulih.imports.models import ImportKind
from pulih.imports.progress import BATCH_SIZE, ImportStage
from pulih.imports.report import MAX_LISTED_PROBLEM_COUNT, RowCounts
from pulih.imports.service import ImportOutcome, ImportRequest, apply_import, preview_import
from pulih.members.models import Member, User
from tests.support.import_files import build_csv, list_problems
from tests.support.locks import run_race

HEADINGS = "member_no,name,email,staff_category"


def build_line(number, staff_category="A"):
    return f"S{number},Staff {number},s{number}@contoh.example,{staff_category}"


@pytest.fixture
def build_request(now):
    def build_request(*lines, **options):
        content = build_csv(HEADINGS, *lines)
        return ImportRequest(ImportKind.STAFF, "staff.csv", content, None, now, **options)

    return build_request


async def test_preview_counts_each_outcome(import_lines, session, build_request):
    await import_lines("staff", HEADINGS, build_line(1), build_line(2))
    request = build_request(build_line(1), build_line(2, "B"), build_line(3), build_line(4, ""))

    report = await preview_import(session, request)

    assert report.counts == RowCounts(
        new_count=1, changed_count=1, unchanged_count=1, invalid_count=1
    )


async def test_preview_writes_nothing(import_lines, session, build_request, select_rows):
    await import_lines("staff", HEADINGS, build_line(1))

    await preview_import(session, build_request(build_line(1, "B"), build_line(2)))
    await session.commit()

    assert await select_rows(Member.staff_category) == ["A"]


async def test_invalid_row_refuses_the_whole_file(session, build_request, select_rows):
    request = build_request(build_line(1), build_line(2, ""))

    result = await apply_import(session, request, skip_invalid=False)
    await session.commit()

    assert (result.outcome, await select_rows(User.id)) == (ImportOutcome.HAS_INVALID_ROWS, [])


async def test_repeated_import_changes_nothing(import_lines, select_rows):
    lines = [build_line(number) for number in range(BATCH_SIZE + 1)]
    await import_lines("staff", HEADINGS, *lines)
    expected_audit_ids = await select_rows(AuditEntry.id)

    report = await import_lines("staff", HEADINGS, *lines)

    assert report.counts == RowCounts(unchanged_count=len(lines))
    assert await select_rows(AuditEntry.id) == expected_audit_ids


async def test_changes_are_audited_with_their_actor(accounts, import_lines, select_rows):
    actor = await accounts.create_administrator()
    await accounts.create_member(
        member_no="S1", name="Staff 1", email="s1@contoh.example", staff_category="A"
    )

    await import_lines("staff", HEADINGS, build_line(1, "B"), actor=actor)

    summary = {"import_kind": "staff", **RowCounts(changed_count=1).model_dump()}
    entry = AuditEntry
    assert await select_rows(entry.action, entry.actor_user_id, entry.before, entry.after) == [
        ("file_imported", actor.user.id, {}, summary),
        ("staff_updated", actor.user.id, {"staff_category": "A"}, {"staff_category": "B"}),
    ]


async def test_problem_list_is_truncated_but_fully_counted(session, build_request):
    report = await preview_import(session, build_request(*["S1"] * 2000))

    assert (report.problem_count, len(report.problems)) == (6000, MAX_LISTED_PROBLEM_COUNT)


async def test_progress_is_reported_for_each_stage(session, build_request):
    events = []
    request = build_request(build_line(1), on_progress=lambda *event: events.append(event))

    await apply_import(session, request, skip_invalid=False)

    assert events == [
        (ImportStage.READING, 0, None),
        (ImportStage.VALIDATING, 1, 1),
        (ImportStage.COMPARING, 1, 1),
        (ImportStage.SAVING, 1, 1),
    ]


async def test_concurrent_imports_add_a_row_once(session, build_request, import_lines):
    await apply_import(session, build_request(build_line(1)), skip_invalid=False)

    report = await run_race(session, import_lines("staff", HEADINGS, build_line(1)))

    assert report.counts == RowCounts(unchanged_count=1)


async def test_concurrent_claim_raises_the_minimum_limit(accounts, session, import_lines):
    await accounts.create_member(member_no="S1")
    await session.exec(update(Allocation).values(pending_sen=60_000))

    operation = import_lines("allocations", "member_no,year,limit_rm", "S1,2026,500")
    report = await run_race(session, operation)

    assert list_problems(report) == [(2, "limit_rm", "below_minimum")]


async def test_concurrent_activation_protects_the_email(accounts, session, import_lines):
    await accounts.create_member(member_no="S1", password_hash=None)
    await session.exec(update(User).values(password_hash="hash"))

    report = await run_race(session, import_lines("staff", HEADINGS, build_line(1)))

    assert list_problems(report) == [(2, "email", "activated_email")]


async def test_conflict_in_a_later_batch_saves_nothing(
    session, session_factory, build_request, select_rows
):
    request = build_request(*(build_line(number) for number in range(BATCH_SIZE + 1)))
    session.add(User(name="Added by a form", email=f"s{BATCH_SIZE}@contoh.example"))
    await session.flush()

    async with session_factory.begin() as import_session:
        operation = apply_import(import_session, request, skip_invalid=False)
        result = await run_race(session, operation)

    assert result.outcome is ImportOutcome.CONCURRENT_CHANGE
    assert await select_rows(User.name) == ["Added by a form"]
