"""Checks the server against openapi.json with requests that Schemathesis generates."""

import asyncio

import hypothesis
import requests
import schemathesis
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.codegen import OPENAPI_PATH

EXAMPLES_PER_OPERATION = 12
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def list_operations():
    """Return the deletions last, so that the other operations find the existing records."""
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    operations = [result.ok() for result in schema.get_all_operations()]
    return sorted(operations, key=lambda operation: operation.method == "delete")


def fuzz_operation(operation, base_url, headers, existing_ids):
    modes = schemathesis.GenerationMode
    cases = strategies.one_of(operation.as_strategy(generation_mode=mode) for mode in modes)

    @hypothesis.settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        # Each case is an HTTP request, and Schemathesis finds invalid cases by filtering.
        suppress_health_check=[
            hypothesis.HealthCheck.too_slow,
            hypothesis.HealthCheck.filter_too_much,
        ],
    )
    @hypothesis.given(case=cases, uses_generated_ids=strategies.booleans())
    def check_case(case, uses_generated_ids):
        # A generated id only ever reaches the 404 branch.
        if case.path_parameters and not uses_generated_ids:
            case.path_parameters = {name: existing_ids[name] for name in case.path_parameters}
        case.call_and_validate(base_url, http_session, headers, CHECKS)

    with requests.Session() as http_session:
        http_session.trust_env = False
        check_case()


async def test_responses_conform_to_openapi_file(live_server_url, claims, accounts):
    account = await accounts.create_member(roles=["verifier", "approver"])
    await claims.create_claim(account, "submitted")
    draft = await claims.create_empty_draft(account)
    document = await claims.attach_document(account, draft)
    existing_ids = {"claimId": str(draft.id), "documentId": str(document.id), "pageNumber": 1}

    for operation in list_operations():
        await asyncio.to_thread(
            fuzz_operation, operation, live_server_url, account.headers, existing_ids
        )
