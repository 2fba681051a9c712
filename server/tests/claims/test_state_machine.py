"""Random sequences of valid and invalid requests against PostgreSQL."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime, timedelta

from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from pulih.claims.enums import ClaimAction
from pulih.claims.workflow import TRANSITIONS
from pulih.clock import get_malaysia_date
from pulih.errors import DomainError
from tests.support.accounts import AccountFactory
from tests.support.claim_invariants import assert_claim_invariants
from tests.support.claims import ClaimFactory

LAST_DAY_OF_YEAR = datetime(2026, 12, 31, 4, 0, tzinfo=UTC)
FINAL_STATUSES = ("approved", "rejected", "cancelled")
ACTION_WEIGHTS = {"verify": 10, "approve": 10, "return": 3}


class ClaimStateMachine(RuleBasedStateMachine):
    """Runs in a thread, because Hypothesis is synchronous and the engine belongs to `loop`."""

    def __init__(self, loop, context, empty_database):
        super().__init__()
        self.loop = loop
        self.context = context
        self.accounts = AccountFactory(context)
        self.factory = ClaimFactory(context, self.accounts)
        self.claims = {}
        self.final_rows = {}
        self.sent_actions = []
        context.clock.set_time(LAST_DAY_OF_YEAR)
        self.run_coroutine(empty_database())
        self.users = [self.run_coroutine(self.create_user()) for _ in range(3)]

    async def create_user(self):
        user = await self.accounts.create_member(roles=["verifier", "approver"])
        await self.accounts.create_allocation(user, year=LAST_DAY_OF_YEAR.year + 1)
        return user

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def get_today(self):
        return get_malaysia_date(self.context.clock.get_current_time())

    def get_owner(self, claim):
        return next(user for user in self.users if user.member.id == claim.member_id)

    def choose_claim(self):
        return self.random.choice(list(self.claims.values()))

    def choose_fields(self):
        return {
            "claimed_sen": self.random.choice([1, 15_000, 40_000, 60_000, 100_000]),
            "treatment_date": self.get_today() - timedelta(days=self.random.choice([0, 1, 90])),
        }

    def send_action(self, actor, claim, action, approved_sen):
        self.sent_actions.append((actor, claim, action, approved_sen))
        with suppress(DomainError):
            self.claims[claim.id] = self.run_coroutine(
                self.factory.apply_action(actor, claim, action, approvedSen=approved_sen)
            )

    def advance_claim(self, claim_id):
        """Send actions that fit the status, since arbitrary ones rarely reach an approval."""
        for _ in range(self.random.randint(1, 8)):
            claim = self.claims[claim_id]
            transitions = [item for item in TRANSITIONS if item.from_status == claim.status]
            if not transitions:
                return
            weights = [ACTION_WEIGHTS.get(item.action, 1) for item in transitions]
            [transition] = self.random.choices(transitions, weights)
            is_owner_action = transition.role == "member"
            actor = self.get_owner(claim) if is_owner_action else self.random.choice(self.users)
            approved_sen = claim.claimed_sen * self.random.choice([50, 100, 101]) // 100
            self.send_action(actor, claim, transition.action, approved_sen)

    @initialize(random=st.randoms(use_true_random=True))
    def create_first_claim(self, random):
        # A seeded generator varies more across few examples than Hypothesis's minimal draws.
        self.random = random
        self.create_claim()

    @rule()
    def create_claim(self):
        owner = self.random.choice(self.users)
        claim = self.run_coroutine(self.factory.create_claim(owner, **self.choose_fields()))
        self.claims[claim.id] = claim
        self.advance_claim(claim.id)

    @rule()
    def edit_claim(self):
        claim = self.choose_claim()
        owner = self.get_owner(claim)
        with suppress(DomainError):
            self.claims[claim.id] = self.run_coroutine(
                self.factory.edit_claim(owner, claim, **self.choose_fields())
            )
        self.advance_claim(claim.id)

    @rule(action=st.sampled_from(ClaimAction))
    def send_arbitrary_action(self, action):
        self.send_action(self.random.choice(self.users), self.choose_claim(), action, None)

    @rule()
    def repeat_earlier_action(self):
        self.send_action(*self.random.choice(self.sent_actions))

    @precondition(lambda self: self.get_today().year == LAST_DAY_OF_YEAR.year)
    @rule()
    def advance_to_next_year(self):
        self.context.clock.advance_time(timedelta(days=1))

    @invariant()
    def check_tables(self):
        stored_claims = self.run_coroutine(assert_claim_invariants(self.context.session_factory))
        self.claims |= {claim.id: claim for claim in stored_claims}
        final_rows = {
            claim.id: claim.model_dump()
            for claim in stored_claims
            if claim.status in FINAL_STATUSES
        }
        assert final_rows.items() >= self.final_rows.items()
        self.final_rows = final_rows


async def test_invariants_hold_after_any_request_sequence(app_context, engine, cleanup_sql):
    async def empty_database():
        async with engine.begin() as connection:
            await connection.exec_driver_sql(cleanup_sql)

    loop = asyncio.get_running_loop()

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: ClaimStateMachine(loop, app_context, empty_database),
        settings=settings(
            max_examples=10,
            stateful_step_count=15,
            derandomize=True,
            deadline=None,
            # Every step waits for PostgreSQL: generation is slow, and shrinking takes minutes.
            phases=[Phase.generate],
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
