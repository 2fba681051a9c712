"""Composes and delivers invitations, password resets and email change notices."""

from datetime import datetime
from functools import partial

from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.password_links import (
    INVITATION_LINK_LIFETIME,
    RESET_LINK_LIFETIME,
    create_password_link,
)
from pulih.clock import Clock
from pulih.database import SessionFactory
from pulih.mail.delivery import drain_outbox
from pulih.mail.models import MailKind, PendingMail
from pulih.mail.rendering import MailContent, MailLink, render_mail
from pulih.mail.sender import MailMessage, MailSender
from pulih.members.models import User
from pulih.settings import Settings
from pulih.web.translation import translate

_LINK_LIFETIME_BY_KIND = {
    MailKind.INVITATION: INVITATION_LINK_LIFETIME,
    MailKind.PASSWORD_RESET: RESET_LINK_LIFETIME,
}


async def deliver_pending_mail(
    session_factory: SessionFactory, sender: MailSender, settings: Settings, clock: Clock
) -> None:
    await drain_outbox(session_factory, sender, partial(_compose_mail, settings=settings), clock)


async def _compose_mail(
    session: AsyncSession, mail: PendingMail, now: datetime, settings: Settings
) -> MailMessage:
    user = await session.get_one(User, mail.user_id)

    def get_text(key: str, **params: object) -> str:
        organisation = settings.organisation_name
        return translate(user.locale, f"account_mail.{key}", organisation=organisation, **params)

    link = None
    if lifetime := _LINK_LIFETIME_BY_KIND.get(mail.kind):
        link = MailLink(
            label=get_text(f"{mail.kind}.link_label"),
            url=await create_password_link(session, user.id, settings, now, lifetime),
            hint=get_text(
                f"{mail.kind}.link_hint", days=lifetime.days, minutes=lifetime.seconds // 60
            ),
        )
    content = MailContent(
        subject=get_text(f"{mail.kind}.subject"),
        greeting=get_text("greeting", name=user.name),
        body=get_text(f"{mail.kind}.body"),
        link=link,
        closing=get_text(f"{mail.kind}.closing"),
        footer=get_text("footer"),
    )
    # A link goes only to the current address, even if its request raced with an email change.
    recipient = user.email if link else mail.recipient
    return render_mail(recipient, user.locale, content)
