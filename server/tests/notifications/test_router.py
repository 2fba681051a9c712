from datetime import timedelta
from unittest.mock import ANY

import pytest

from pulih.enums import Role
from tests.support.notifications import commit_transition, get_notification_page


async def mark_notifications_read(client, account, body):
    response = await client.post("/notifications/read", headers=account.headers, json=body)
    response.raise_for_status()


async def test_notification_describes_the_transition(client, member):
    transition = await commit_transition(
        member, "verified", "approved", approved_sen=12_000, comment="Vitamins are not covered"
    )

    page = await get_notification_page(client, member)

    assert page["items"] == [
        {
            "id": ANY,
            "notificationType": "status_change",
            "audience": "member",
            "claimId": str(transition.claim_id),
            "referenceNo": "MC-2026-000001",
            "toStatus": "approved",
            "providerName": "Klinik Seri Melur",
            "claimedSen": 15_000,
            "approvedSen": 12_000,
            "comment": "Vitamins are not covered",
            "read": False,
            "at": "2026-06-15T04:00:00Z",
        }
    ]


async def test_list_excludes_other_users(client, accounts, member):
    await commit_transition(await accounts.create_member())

    page = await get_notification_page(client, member)

    assert page == {"items": [], "nextCursor": None, "unreadCount": 0}


async def test_list_is_newest_first(client, member, clock):
    await commit_transition(member, "draft", "submitted")
    clock.advance_time(timedelta(minutes=1))
    await commit_transition(member, "submitted", "verified")

    page = await get_notification_page(client, member)

    assert [item["toStatus"] for item in page["items"]] == ["verified", "submitted"]


async def test_pages_cover_notifications_with_equal_times_once(client, member):
    claim_ids = [str((await commit_transition(member)).claim_id) for _ in range(3)]
    first_page = await get_notification_page(client, member, limit=2)

    last_page = await get_notification_page(client, member, cursor=first_page["nextCursor"])

    items = first_page["items"] + last_page["items"]
    assert sorted(item["claimId"] for item in items) == sorted(claim_ids)
    assert (last_page["nextCursor"], last_page["unreadCount"]) == (None, 3)


async def test_reviewer_sees_a_new_queue_item(client, member, verifier):
    await commit_transition(member, "draft", "submitted")

    page = await get_notification_page(client, verifier)

    assert [item["audience"] for item in page["items"]] == ["reviewer"]


async def test_losing_a_role_hides_its_notifications(client, accounts, member, verifier):
    await commit_transition(member, "draft", "submitted")
    await accounts.update_user(verifier, roles=[Role.MEMBER])

    page = await get_notification_page(client, verifier)

    assert (page["items"], page["unreadCount"]) == ([], 0)


async def test_mark_read_changes_only_the_given_ids(client, member):
    await commit_transition(member)
    await commit_transition(member)
    first_item = (await get_notification_page(client, member))["items"][0]

    await mark_notifications_read(client, member, {"notificationIds": [first_item["id"]]})

    page = await get_notification_page(client, member)
    assert [item["read"] for item in page["items"]] == [True, False]


@pytest.mark.parametrize(
    ("body", "expected_unread_count"),
    [({}, 0), ({"notificationIds": None}, 0), ({"notificationIds": []}, 2)],
)
async def test_mark_read_without_ids_changes_all(client, member, body, expected_unread_count):
    await commit_transition(member)
    await commit_transition(member)

    await mark_notifications_read(client, member, body)

    assert (await get_notification_page(client, member))["unreadCount"] == expected_unread_count


async def test_mark_read_ignores_another_users_ids(client, accounts, member):
    await commit_transition(member)
    item = (await get_notification_page(client, member))["items"][0]

    await mark_notifications_read(
        client, await accounts.create_member(), {"notificationIds": [item["id"]]}
    )

    assert (await get_notification_page(client, member))["unreadCount"] == 1


@pytest.mark.parametrize("token", ["", "..", "a b", "a\x00", "a" * 1025], ids=len)
async def test_malformed_push_token_is_refused(client, member, token):
    body = {"token": token, "platform": "ios"}

    response = await client.put("/me/push-token", headers=member.headers, json=body)

    assert response.json()["code"] == "validation_failed"
