import os
from pathlib import Path
from typing import Self

from pydantic import HttpUrl, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class PushSettings(BaseSettings):
    """Credentials and addresses of APNs and FCM. Each provider is optional."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    apns_key_file: Path | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_topic: str = ""
    apns_url: HttpUrl = HttpUrl("https://api.push.apple.com")

    fcm_service_account_file: Path | None = None
    fcm_url: HttpUrl = HttpUrl("https://fcm.googleapis.com")

    @field_validator("apns_key_file", "fcm_service_account_file")
    @classmethod
    def validate_credential_file(cls, path: Path | None) -> Path | None:
        if path is not None and not (os.access(path, os.R_OK) and path.is_file()):
            raise ValueError("must be a file that this user can read")
        return path

    @model_validator(mode="after")
    def validate_apns_settings(self) -> Self:
        values = {
            "APNS_KEY_FILE": self.apns_key_file,
            "APNS_KEY_ID": self.apns_key_id,
            "APNS_TEAM_ID": self.apns_team_id,
            "APNS_TOPIC": self.apns_topic,
        }
        missing_names = [name for name, value in values.items() if not value]
        if missing_names and any(values.values()):
            raise ValueError(f"APNs is partly configured; also set {', '.join(missing_names)}")
        return self

    @property
    def is_apns_configured(self) -> bool:
        return self.apns_key_file is not None

    @property
    def is_fcm_configured(self) -> bool:
        return self.fcm_service_account_file is not None
