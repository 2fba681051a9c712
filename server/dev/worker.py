"""The real worker, with stand-ins that print instead of sending."""

from contextlib import nullcontext

import typer

from dev.settings import load_dev_settings
from pulih.clock import SystemClock
from pulih.logs import configure_logging
from pulih.mail.sender import MailMessage, create_mail_sender
from pulih.migrator import check_database
from pulih.notifications.models import PushPlatform
from pulih.notifications.push.sender import PushMessage, PushResult, PushStatus
from pulih.storage import DirectoryDocumentStorage
from pulih.worker import run_worker


class ConsolePushSender:
    async def send_push(self, device_token: str, message: PushMessage) -> PushResult:
        typer.echo(f"Push to {device_token}: {message.title}: {message.body}")
        return PushResult(PushStatus.SENT)


class ConsoleMailSender:
    async def send_mail(self, message: MailMessage) -> None:
        typer.echo(f"Mail to {message.recipient}: {message.subject}\n{message.text_body}")


def run_dev_worker() -> None:
    """Run the worker. It prints pushes, and prints mail unless MAIL_SERVER is set."""
    settings = load_dev_settings()
    check_database(settings.database_url)
    configure_logging()
    run_worker(
        settings,
        clock=SystemClock(),
        storage=DirectoryDocumentStorage(settings.document_directory),
        push_senders=nullcontext(dict.fromkeys(PushPlatform, ConsolePushSender())),
        mail_sender=create_mail_sender(settings) or ConsoleMailSender(),
    )
