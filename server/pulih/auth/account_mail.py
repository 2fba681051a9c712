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
from pulih.web.translation import translate_message

LINK_LIFETIME_BY_KIND = {
    MailKind.INVITATION: INVITATION_LINK_LIFETIME,
    MailKind.PASSWORD_RESET: RESET_LINK_LIFETIME,
}


async def deliver_pending_mail(
    session_factory: SessionFactory, sender: MailSender, settings: Settings, clock: Clock
) -> None:
    await drain_outbox(session_factory, sender, partial(_compose_mail, settings=settings), clock)


def render_account_mail(
    kind: MailKind, user: User, recipient: str, link_url: str | None, settings: Settings
) -> MailMessage:
    def get_text(key: str, **parameters: object) -> str:
        organisation = settings.organisation_name
        return translate_message(
            user.locale, f"account_mail.{key}", organisation=organisation, **parameters
        )

    link = None
    if link_url is not None:
        lifetime = LINK_LIFETIME_BY_KIND[kind]
        hint = get_text(f"{kind}.link_hint", days=lifetime.days, minutes=lifetime.seconds // 60)
        link = MailLink(get_text(f"{kind}.link_label"), link_url, hint)
    content = MailContent(
        subject=get_text(f"{kind}.subject"),
        greeting=get_text("greeting", name=user.name),
        body=get_text(f"{kind}.body"),
        link=link,
        closing=get_text(f"{kind}.closing"),
        footer=get_text("footer"),
    )
    return render_mail(recipient, user.locale, content)


async def _compose_mail(
    session: AsyncSession, mail: PendingMail, now: datetime, settings: Settings
) -> MailMessage:
    user = await session.get_one(User, mail.user_id)
    lifetime = LINK_LIFETIME_BY_KIND.get(mail.kind)
    if lifetime is None:
        return render_account_mail(mail.kind, user, mail.recipient, None, settings)
    link_url = await create_password_link(session, user.id, settings, now, lifetime)
    # A link goes only to the current address, even if its request raced with an email change.
    return render_account_mail(mail.kind, user, user.email, link_url, settings)
