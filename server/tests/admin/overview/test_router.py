from datetime import timedelta

from tests.support.admin import sign_in_administrator
from tests.support.pages import get_texts


async def test_checklist_marks_completed_steps(admin_client, accounts):
    await accounts.create_verifier(password_hash=None)

    response = await admin_client.get("/admin")

    completed_steps = get_texts(response, ".checklist .tone-success strong")
    assert completed_steps == ["Add your staff", "Set this year's limits"]


async def test_queues_show_size_and_age(client, administrator, claims, member, clock):
    await claims.create_claim(member, "submitted")
    clock.advance_time(timedelta(days=9))
    await claims.create_claim(member, "submitted")
    admin_client = await sign_in_administrator(client, administrator)

    response = await admin_client.get("/admin")

    assert get_texts(response, ".queue") == [
        "Waiting for a verifier 2 Longest wait 9 days Over 7 days 1",
        "Waiting for an approver 0 No claims are waiting.",
    ]
