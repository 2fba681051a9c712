"""Text search for the back office's lists."""

from sqlalchemy import ColumnElement, Text, and_, func, true
from sqlalchemy.orm import Mapped
from sqlmodel import col

from pulih.members.models import Member, User


def match_every_word(query: str, *columns: Mapped[str] | Mapped[str | None]) -> ColumnElement[bool]:
    """Match rows that contain each word of `query` in any of `columns`, in any letter case."""
    text = func.concat_ws(" ", *columns, type_=Text)
    # The C collation folds only ASCII letters, and does so several times faster.
    collated_text = text.collate("C") if query.isascii() else text
    words = dict.fromkeys(query.split())
    return and_(true(), *(collated_text.icontains(word, autoescape=True) for word in words))


def match_staff(query: str) -> ColumnElement[bool]:
    return match_every_word(
        query, col(User.name), col(User.email), col(Member.member_no), col(Member.staff_category)
    )
