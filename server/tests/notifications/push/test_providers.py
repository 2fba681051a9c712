import pytest
from pydantic import ValidationError

from pulih.errors import ConfigurationError
from pulih.notifications.models import PushPlatform
from pulih.notifications.push.providers import open_push_senders
from pulih.push_settings import PushSettings


async def test_unconfigured_provider_has_no_sender(push_server, clock):
    settings = push_server.settings.model_copy(update={"fcm_service_account_file": None})

    async with open_push_senders(settings, clock) as senders:
        assert list(senders) == [PushPlatform.IOS]


@pytest.mark.parametrize("setting_name", ["apns_key_file", "fcm_service_account_file"])
async def test_malformed_credentials_name_their_setting(push_server, clock, setting_name):
    getattr(push_server.settings, setting_name).write_text("not a key")

    with pytest.raises(ConfigurationError, match=setting_name.upper()):
        async with open_push_senders(push_server.settings, clock):
            pass


def test_partial_apns_settings_name_the_missing_ones():
    with pytest.raises(ValidationError, match="also set APNS_KEY_FILE, APNS_TOPIC"):
        PushSettings(apns_key_file=None, apns_key_id="key", apns_team_id="team", apns_topic="")
