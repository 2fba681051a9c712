import pytest

from dev.settings import DevSettings
from pulih.errors import ConfigurationError
from pulih.settings import load_settings

pytestmark = pytest.mark.usefixtures("command_environment")


def test_one_error_lists_every_missing_variable(command_environment, monkeypatch):
    for name in command_environment:
        monkeypatch.setenv(name, "")

    with pytest.raises(ConfigurationError) as error_info:
        load_settings()

    expected_lines = [f"  {name}: is not set" for name in command_environment]
    assert str(error_info.value).splitlines()[1:] == expected_lines


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "k3J9xQ2mZ7pL0vB5"),
        ("SECRET_KEY", "ab" * 32),
        ("SECRET_KEY", "please-change-me-before-going-to-production"),
        ("SECRET_KEY", DevSettings.model_fields["secret_key"].default.get_secret_value()),
        ("DATABASE_URL", "mysql://pulih:hunter2@127.0.0.1/pulih"),
        ("DATABASE_URL", "hunter2"),
        ("PUBLIC_URL", "claims.example.org"),
        ("PUBLIC_URL", "https://example.org/claims"),
        ("MAIL_PORT", "70000"),
    ],
)
def test_invalid_value_is_refused_without_being_printed(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=f"{name}: ") as error_info:
        load_settings()

    assert value not in str(error_info.value)


@pytest.mark.parametrize(
    ("name", "missing_name"), [("MAIL_SERVER", "MAIL_FROM"), ("MAIL_USERNAME", "MAIL_PASSWORD")]
)
def test_partial_mail_settings_are_refused(monkeypatch, name, missing_name):
    monkeypatch.setenv(name, "localhost")

    with pytest.raises(ConfigurationError, match=f"missing: {missing_name}"):
        load_settings()


@pytest.mark.parametrize("name", ["APNS_KEY_FILE", "FCM_SERVICE_ACCOUNT_FILE"])
def test_unreadable_credential_file_is_refused(monkeypatch, name):
    monkeypatch.setenv(name, __file__)
    # File modes do not restrict root, which CI can run as.
    monkeypatch.setattr("os.access", lambda path, mode: False)

    with pytest.raises(ConfigurationError, match=f"{name}: must be a file that this user can read"):
        load_settings()


def test_public_url_has_no_trailing_slash(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://claims.example.org/")

    assert load_settings().public_url == "https://claims.example.org"


def test_delivery_channels_are_optional():
    assert load_settings().unconfigured_channels == ["mail", "apns", "fcm"]
