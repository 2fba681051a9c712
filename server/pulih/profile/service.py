from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.members.models import Member, User
from pulih.members.service import build_card_url, list_active_dependants
from pulih.profile.schemas import (
    DependantResponse,
    MemberResponse,
    ProfileResponse,
    ProfileUpdateRequest,
)
from pulih.settings import Settings


async def get_profile(session: AsyncSession, user_id: UUID, settings: Settings) -> ProfileResponse:
    statement = select(User, Member).join(Member).where(User.id == user_id)
    user, member = (await session.exec(statement)).one()
    dependants = await list_active_dependants(session, member.id)
    return ProfileResponse(
        id=user.id,
        name=user.name,
        email=user.email,
        roles=user.roles,
        locale=user.locale,
        push_enabled=user.push_enabled,
        organisation_name=settings.organisation_name,
        member=MemberResponse(
            id=member.id,
            member_no=member.member_no,
            staff_category=member.staff_category,
            card_valid_year=member.card_valid_year,
            card_verification_code=member.card_verification_code,
            card_url=build_card_url(settings.public_url, member),
        ),
        dependants=[DependantResponse.model_validate(dependant) for dependant in dependants],
    )


async def update_preferences(
    session: AsyncSession, user_id: UUID, changes: ProfileUpdateRequest
) -> None:
    user = await session.get_one(User, user_id)
    if changes.locale is not None:
        user.locale = changes.locale
    if changes.push_enabled is not None:
        user.push_enabled = changes.push_enabled
