from pathlib import Path

import pytest
from sqlmodel import delete, update

from pulih.allocations.models import Allocation
from pulih.enums import ClaimStatus
from pulih.storage import DirectoryDocumentStorage
from tests.support.commands import run_command


@pytest.fixture
def storage(command_environment):
    return DirectoryDocumentStorage(Path(command_environment["DOCUMENT_DIRECTORY"]))


async def test_consistent_data_exits_with_zero(claims, member):
    for status in ClaimStatus:
        await claims.create_claim(member, status)

    result = await run_command("check-integrity", "--checksums")

    assert (result.exit_code, result.output) == (0, "Mismatches found: 0\n")


async def test_names_each_wrong_counter(claims, session, member):
    await claims.create_claim(member, "submitted", claimed_sen=15_000)
    await session.exec(update(Allocation).values(pending_sen=14_000, spent_sen=5))
    await session.commit()

    result = await run_command("check-integrity")

    prefix = f"member_no={member.member.member_no} year=2026"
    assert result.exit_code == 1
    assert result.output.splitlines() == [
        f"{prefix}: pending_sen=14000, but the claims total 15000",
        f"{prefix}: spent_sen=5, but the claims total 0",
        "Mismatches found: 2",
    ]


async def test_names_pending_claim_without_allocation(claims, session, member):
    await claims.create_claim(member, "submitted", claimed_sen=15_000)
    await session.exec(delete(Allocation))
    await session.commit()

    result = await run_command("check-integrity")

    assert "pending_sen=0, but the claims total 15000" in result.output


async def test_names_missing_file(storage, document):
    await storage.delete_file(document.storage_key)

    result = await run_command("check-integrity")

    assert result.exit_code == 1
    assert f"{document.id} storage_key={document.storage_key}: the file is missing" in result.output


async def test_names_truncated_file(storage, document):
    await storage.write_file(document.storage_key, b"abc")

    result = await run_command("check-integrity")

    assert f"byte_count=3, expected {document.bytes}" in result.output


async def test_checksums_option_names_altered_file(storage, document):
    await storage.write_file(document.storage_key, bytes(document.bytes))

    result = await run_command("check-integrity", "--checksums")

    assert f"checksum differs from sha256={document.sha256}" in result.output
