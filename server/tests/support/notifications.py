"""Creates notifications without going through the claim workflow."""

from uuid import uuid4

from pulih.enums import ClaimStatus
from pulih.notifications.push.sender import PushResult, PushStatus
from pulih.notifications.service import ClaimTransition, notify_claim_transition


class FakePushSender:
    """`outcomes` holds a result or an exception, and `stalled_tokens` an event, by device token."""

    def __init__(self):
        self.attempts = []
        self.completed_tokens = []
        self.outcomes = {}
        self.stalled_tokens = {}

    async def send_push(self, device_token, message):
        self.attempts.append((device_token, message))
        if release_event := self.stalled_tokens.get(device_token):
            await release_event.wait()
        outcome = self.outcomes.get(device_token, PushResult(PushStatus.SENT))
        if isinstance(outcome, Exception):
            raise outcome
        self.completed_tokens.append(device_token)
        return outcome


def build_transition(owner, from_status="submitted", to_status="verified", **fields):
    defaults = {
        "claim_id": uuid4(),
        "reference_no": "MC-2026-000001",
        "owner_user_id": owner.user.id,
        "from_status": ClaimStatus(from_status),
        "to_status": ClaimStatus(to_status),
        "provider_name": "Klinik Seri Melur",
        "claimed_sen": 15_000,
        "approved_sen": None,
        "comment": None,
        "verifier_user_ids": [],
    }
    return ClaimTransition(**defaults | fields)


async def commit_transition(owner, *statuses, **fields):
    transition = build_transition(owner, *statuses, **fields)
    async with owner.context.session_factory.begin() as session:
        await notify_claim_transition(session, transition, owner.context.clock.get_current_time())
    return transition


async def get_notification_page(client, account, **params):
    response = await client.get("/notifications", headers=account.headers, params=params)
    return response.raise_for_status().json()


async def register_push_token(client, account, token, platform="ios"):
    body = {"token": token, "platform": platform}
    response = await client.put("/me/push-token", headers=account.headers, json=body)
    response.raise_for_status()
