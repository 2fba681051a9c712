"""Sends one mail over SMTP."""

from dataclasses import dataclass
from typing import Protocol

from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr

from pulih.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailServerUnavailableError(Exception):
    """The connection or the login failed, so no other mail can be sent either."""


class MailSender(Protocol):
    async def send_mail(self, message: MailMessage) -> None:
        """Return once the mail server has accepted `message`; raise otherwise."""


class SmtpMailSender:
    def __init__(self, config: ConnectionConfig) -> None:
        self._client = FastMail(config)

    async def send_mail(self, message: MailMessage) -> None:
        # Mail clients prefer the last alternative, so the HTML part follows the text part.
        schema = MessageSchema(
            recipients=[NameEmail("", message.recipient)],
            subject=message.subject,
            body=message.text_body,
            subtype=MessageType.plain,
            alternative_body=message.html_body,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            headers={"Auto-Submitted": "auto-generated"},
        )
        try:
            await self._client.send_message(schema)
        except ConnectionErrors as error:
            raise MailServerUnavailableError from error


def create_mail_sender(settings: Settings) -> MailSender | None:
    """Return the SMTP sender, or None when mail is not configured."""
    if settings.mail_server is None or settings.mail_from is None:
        return None
    return SmtpMailSender(
        ConnectionConfig(
            MAIL_SERVER=settings.mail_server,
            MAIL_PORT=settings.mail_port,
            MAIL_STARTTLS=settings.mail_security == "starttls",
            MAIL_SSL_TLS=settings.mail_security == "tls",
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Pulih",
            MAIL_USERNAME=settings.mail_username or "",
            MAIL_PASSWORD=settings.mail_password or SecretStr(""),
            USE_CREDENTIALS=settings.mail_username is not None,
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )
