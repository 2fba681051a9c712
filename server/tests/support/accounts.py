"""Creates committed, signed-in accounts."""

from dataclasses import dataclass
from datetime import date, timedelta
from functools import cache
from itertools import count

from pulih.allocations.models import Allocation
from pulih.auth.authentication import AuthenticatedUser
from pulih.auth.models import SignInSession
from pulih.auth.password_links import create_password_link
from pulih.auth.passwords import password_context
from pulih.auth.sessions import TokenPair, issue_token_pair
from pulih.clock import get_malaysia_date
from pulih.dependencies import AppContext
from pulih.enums import Role
from pulih.members.models import Dependant, Member, Relation, User

PASSWORD = "correct horse battery"
NEW_PASSWORD = "tiga ekor kucing oren"
# Long enough that the session outlives any move of the clock.
SESSION_LIFETIME = timedelta(days=3650)


@cache
def get_password_hash():
    return password_context.hash(PASSWORD)


@dataclass
class Account:
    user: User
    member: Member | None
    sign_in_session: SignInSession
    context: AppContext

    @property
    def tokens(self) -> TokenPair:
        """Tokens issued at the clock's current time."""
        now = self.context.clock.get_current_time()
        return issue_token_pair(
            self.user.auth_subject, self.sign_in_session, self.context.settings, now
        )

    @property
    def headers(self) -> dict[str, str]:
        return build_bearer_headers(self.tokens.access_token)

    @property
    def authenticated_user(self) -> AuthenticatedUser:
        """The value of `CurrentUser`, for calling a service directly."""
        return AuthenticatedUser(
            self.user.id, self.member.id, self.sign_in_session.id, frozenset(self.user.roles)
        )


def build_bearer_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


class AccountFactory:
    """Extra keyword arguments set the `User` fields of the same name."""

    def __init__(self, context: AppContext):
        self._context = context
        self._sequence = count(1)

    async def create_user(self, **user_fields) -> Account:
        """Create an account without a member record."""
        number = next(self._sequence)
        defaults = {
            "name": f"Test User {number}",
            "email": f"user{number}@example.org",
            "password_hash": get_password_hash(),
        }
        user = User(**defaults | user_fields)
        now = self._context.clock.get_current_time()
        sign_in_session = SignInSession(
            user_id=user.id, created_at=now, expires_at=now + SESSION_LIFETIME
        )
        await self._insert_rows(user, sign_in_session)
        return Account(user, None, sign_in_session, self._context)

    async def create_member(
        self,
        *,
        roles=(),
        limit_sen=100_000,
        member_no=None,
        staff_category="Academic",
        card_valid_year=None,
        **user_fields,
    ) -> Account:
        """Create a member with this year's allocation, or without one for `limit_sen=None`."""
        all_roles = list(dict.fromkeys([Role.MEMBER, *map(Role, roles)]))
        account = await self.create_user(roles=all_roles, **user_fields)
        year = get_malaysia_date(self._context.clock.get_current_time()).year
        account.member = Member(
            user_id=account.user.id,
            member_no=member_no or f"T{next(self._sequence):05d}",
            staff_category=staff_category,
            card_valid_year=card_valid_year or year,
        )
        await self._insert_rows(account.member)
        if limit_sen is not None:
            await self.create_allocation(account, year=year, limit_sen=limit_sen)
        return account

    async def create_verifier(self, **fields) -> Account:
        return await self.create_member(roles=[Role.VERIFIER], **fields)

    async def create_approver(self, **fields) -> Account:
        return await self.create_member(roles=[Role.APPROVER], **fields)

    async def create_administrator(self, **user_fields) -> Account:
        return await self.create_user(is_administrator=True, **user_fields)

    async def create_allocation(self, account, *, year, limit_sen=100_000, **fields) -> Allocation:
        allocation = Allocation(
            member_id=account.member.id, year=year, limit_sen=limit_sen, **fields
        )
        await self._insert_rows(allocation)
        return allocation

    async def create_dependant(self, account, **fields) -> Dependant:
        defaults = {
            "name": f"Test Dependant {next(self._sequence)}",
            "relation": Relation.CHILD,
            "birth_date": date(2015, 4, 3),
        }
        dependant = Dependant(member_id=account.member.id, **defaults | fields)
        await self._insert_rows(dependant)
        return dependant

    async def update_user(self, account, **user_fields):
        async with self._context.session_factory.begin() as session:
            user = await session.get_one(User, account.user.id)
            account.user = user.sqlmodel_update(user_fields)

    async def create_password_link(self, account) -> str:
        context = self._context
        async with context.session_factory.begin() as session:
            return await create_password_link(
                session, account.user.id, context.settings, context.clock.get_current_time()
            )

    async def _insert_rows(self, *rows):
        async with self._context.session_factory.begin() as session:
            for row in rows:
                session.add(row)
                await session.flush()


async def sign_in(client, username, password=PASSWORD):
    return await client.post("/auth/session", data={"username": username, "password": password})
