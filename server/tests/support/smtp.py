"""A real SMTP server on loopback."""

import asyncio
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class SmtpInbox:
    """An aiosmtpd handler that stores each accepted message."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.refused_recipients = set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return f"550 No mailbox for {envelope.rcpt_tos[0]}"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def run_smtp_server():
    inbox = SmtpInbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        inbox.port = server.sockets[0].getsockname()[1]
        yield inbox


def get_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def find_link(message):
    return next((word for word in get_body(message).split() if word.startswith("http")), None)
