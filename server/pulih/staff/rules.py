"""What administrators may not do to their own account, by page or by import.

`actor_user_id` is None on the command line, where these rules do not apply.
"""

from collections.abc import Iterable
from uuid import UUID

from pulih.enums import Role
from pulih.fields.errors import FieldError


def check_roles_change(
    actor_user_id: UUID | None, user_id: UUID, old_roles: Iterable[Role], new_roles: Iterable[Role]
) -> None:
    """Refuse a change of one's own reviewer roles. Every staff record has the member role."""
    changed_roles = set(old_roles) ^ set(new_roles)
    if user_id == actor_user_id and changed_roles - {Role.MEMBER}:
        raise FieldError("staff.errors.own_roles")


def check_category_change(
    actor_user_id: UUID | None, user_id: UUID, old_category: str, new_category: str
) -> None:
    """Refuse a change of one's own staff category, which determines next year's limit."""
    if user_id == actor_user_id and new_category.lower() != old_category.lower():
        raise FieldError("staff.errors.own_category")


def check_active_change(actor_user_id: UUID | None, user_id: UUID, is_active: bool) -> None:
    if user_id == actor_user_id and not is_active:
        raise FieldError("staff.errors.own_deactivation")
