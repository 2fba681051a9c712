from datetime import date
from uuid import UUID

from pydantic import StrictBool

from pulih.auth.schemas import NewPassword, Password
from pulih.enums import Locale, Role
from pulih.members.models import Relation
from pulih.schemas import ApiModel


class MemberResponse(ApiModel):
    id: UUID
    member_no: str
    staff_category: str
    card_valid_year: int
    card_verification_code: str
    card_url: str


class DependantResponse(ApiModel):
    id: UUID
    name: str
    relation: Relation
    birth_date: date
    coverage_end_date: date | None


class ProfileResponse(ApiModel):
    id: UUID
    name: str
    email: str
    roles: list[Role]
    locale: Locale
    push_enabled: bool
    organisation_name: str
    member: MemberResponse
    dependants: list[DependantResponse]


class ProfileUpdateRequest(ApiModel):
    """An absent or null field keeps its stored value."""

    locale: Locale | None = None
    push_enabled: StrictBool | None = None


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword
