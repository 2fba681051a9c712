"""A rollback makes psycopg discard its prepared statements, which slows later requests."""

from unittest.mock import Mock

import pytest
from sqlalchemy import event


@pytest.fixture
def rollback_listener(engine):
    listener = Mock()
    event.listen(engine.sync_engine, "rollback", listener)
    yield listener
    event.remove(engine.sync_engine, "rollback", listener)


async def test_successful_submission_never_rolls_back(api, claims, member, rollback_listener):
    draft = await claims.create_empty_draft(member)

    (await api.upload_document(member, draft)).raise_for_status()
    (await api.apply_action(member, draft, "submit")).raise_for_status()

    rollback_listener.assert_not_called()
