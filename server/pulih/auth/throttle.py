"""Fixed-window attempt counters in PostgreSQL, shared by every API process."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.auth.models import ThrottleCounter


@dataclass(frozen=True)
class Throttle:
    """Allows each subject `max_attempts` in a `window` that opens with its first attempt."""

    name: str
    max_attempts: int
    window: timedelta

    async def is_exhausted(self, session: AsyncSession, subject: str, now: datetime) -> bool:
        statement = select(ThrottleCounter.attempt_count).where(
            ThrottleCounter.key_hash == self._hash_key(subject), ThrottleCounter.expires_at > now
        )
        attempt_count = (await session.exec(statement)).one_or_none() or 0
        return attempt_count >= self.max_attempts

    async def record_attempt(self, session: AsyncSession, subject: str, now: datetime) -> bool:
        """Count one attempt atomically, and return whether it is within `max_attempts`."""
        is_expired = col(ThrottleCounter.expires_at) <= now
        window_end = now + self.window
        statement = (
            insert(ThrottleCounter)
            .values(key_hash=self._hash_key(subject), attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=["key_hash"],
                set_={
                    "attempt_count": case((is_expired, 1), else_=ThrottleCounter.attempt_count + 1),
                    "expires_at": case((is_expired, window_end), else_=ThrottleCounter.expires_at),
                },
            )
            .returning(col(ThrottleCounter.attempt_count))
        )
        attempt_count: int = (await session.exec(statement)).scalar_one()
        return attempt_count <= self.max_attempts

    async def reset_attempts(self, session: AsyncSession, subject: str) -> None:
        await session.exec(
            delete(ThrottleCounter).where(col(ThrottleCounter.key_hash) == self._hash_key(subject))
        )

    def _hash_key(self, subject: str) -> str:
        # A subject can be an IP address, or a password typed into the username field.
        return sha256(f"{self.name}:{subject}".encode()).hexdigest()
