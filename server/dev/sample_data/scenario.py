"""Reads the test logins and the sample claims."""

import tomllib
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, Field

from dev.sample_data.accounts import SampleAccount
from dev.settings import REPOSITORY_DIRECTORY
from pulih.claims.enums import ClaimAction, ClaimCategory, DocumentKind

DocumentFormat = Literal["photo", "pdf"]


class Logins(BaseModel):
    password: str
    accounts: list[SampleAccount]


class SampleProvider(BaseModel):
    name: str
    address: str
    category: ClaimCategory


class SampleStep(BaseModel):
    """`actor` defaults to the owner, who first corrects the claim if `corrected_sen` is set."""

    hours_ago: int
    action: ClaimAction
    actor: str | None = None
    comment: str | None = None
    approved_sen: int | None = None
    corrected_sen: int | None = None


class SampleClaim(BaseModel):
    owner: str
    patient: str | None = None
    provider: str
    treatment_days_ago: int
    claimed_sen: int
    notes: str | None = None
    documents: dict[DocumentKind, DocumentFormat] = Field(default={DocumentKind.RECEIPT: "photo"})
    steps: list[SampleStep]


class Scenario(BaseModel):
    colleagues: list[SampleAccount]
    providers: dict[str, SampleProvider]
    claims: list[SampleClaim]


def load_logins() -> Logins:
    return Logins.model_validate_json((REPOSITORY_DIRECTORY / "dev/accounts.json").read_bytes())


def load_scenario() -> Scenario:
    with Path(__file__).with_suffix(".toml").open("rb") as file:
        return Scenario.model_validate(tomllib.load(file))
