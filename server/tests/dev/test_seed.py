import pytest
from sqlmodel import func, select

from dev.sample_data.scenario import load_logins, load_scenario
from dev.sample_data.seed import seed_database
from pulih.claims.models import Claim
from pulih.enums import ClaimStatus
from tests.support.accounts import build_bearer_headers, sign_in
from tests.support.fakes import NEW_YEAR_IN_MALAYSIA


async def list_items(client, email, path):
    tokens = (await sign_in(client, email, load_logins().password)).json()
    response = await client.get(path, headers=build_bearer_headers(tokens["access_token"]))
    return response.json()["items"]


async def test_seed_shows_every_claim_state_on_new_years_day(client, clock, session, storage):
    clock.set_time(NEW_YEAR_IN_MALAYSIA)

    await seed_database(session, storage, NEW_YEAR_IN_MALAYSIA)

    member_claims = await list_items(client, "member@example.org", "/claims")
    queue = await list_items(client, "verifier@example.org", "/review-queue")
    assert {claim["status"] for claim in member_claims} == set(ClaimStatus)
    assert any(item["isPossibleDuplicate"] for item in queue)
    assert any(item["isResubmitted"] for item in queue)


@pytest.mark.usefixtures("member")
async def test_seed_skips_database_with_accounts(session, storage, now):
    await seed_database(session, storage, now)

    assert (await session.exec(select(func.count(Claim.id)))).one() == 0


def test_each_members_sample_claims_fit_one_year():
    scenario = load_scenario()

    for account in (*load_logins().accounts, *scenario.colleagues):
        owner = account.email.partition("@")[0]
        total_sen = sum(claim.claimed_sen for claim in scenario.claims if claim.owner == owner)
        assert total_sen <= account.limit_sen, owner
