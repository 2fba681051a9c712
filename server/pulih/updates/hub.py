"""Routes hints to the sockets that are open in this process."""

import asyncio
from collections import defaultdict
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from uuid import UUID

from pulih.enums import Role
from pulih.updates.hints import Hint, RefetchMessage, Topic

MAX_QUEUED_MESSAGE_COUNT = 100
REFETCH_ALL_MESSAGE = RefetchMessage(topics=list(Topic))


class Subscription:
    def __init__(self) -> None:
        self.messages: asyncio.Queue[RefetchMessage] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        self.access_changed = asyncio.Event()

    def enqueue_message(self, message: RefetchMessage) -> None:
        if self.messages.full():
            # One message supersedes the whole backlog of a client that is not reading.
            while not self.messages.empty():
                self.messages.get_nowait()
            message = REFETCH_ALL_MESSAGE
        self.messages.put_nowait(message)


class UpdateHub:
    def __init__(self) -> None:
        self._subscriptions: defaultdict[UUID | Role, set[Subscription]] = defaultdict(set)
        self.has_connected = asyncio.Event()

    @contextmanager
    def subscribe_user(self, user_id: UUID, roles: Collection[Role]) -> Iterator[Subscription]:
        subscription = Subscription()
        recipients: set[UUID | Role] = {user_id, *roles}
        for recipient in recipients:
            self._subscriptions[recipient].add(subscription)
        try:
            yield subscription
        finally:
            for recipient in recipients:
                self._subscriptions[recipient].remove(subscription)
                if not self._subscriptions[recipient]:
                    del self._subscriptions[recipient]

    def dispatch_hint(self, hint: Hint) -> None:
        for subscription in self._subscriptions.get(hint.recipient, ()):
            subscription.enqueue_message(hint.message)

    def dispatch_access_change(self, user_id: UUID) -> None:
        for subscription in self._subscriptions.get(user_id, ()):
            subscription.access_changed.set()

    def handle_listener_connected(self) -> None:
        """PostgreSQL does not replay missed notifications, so every socket resynchronizes."""
        self.has_connected.set()
        for subscription in set().union(*self._subscriptions.values()):
            subscription.access_changed.set()
            subscription.enqueue_message(REFETCH_ALL_MESSAGE)
