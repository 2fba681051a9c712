from datetime import date
from typing import Annotated

from pydantic import PlainValidator, ValidationInfo, field_validator

from pulih.enums import Locale, Role
from pulih.fields import dates
from pulih.fields.inputs import Checkbox, InputModel
from pulih.fields.numbers import parse_year
from pulih.fields.text import (
    clean_text,
    parse_email,
    parse_member_no,
    parse_name,
    parse_staff_category,
)
from pulih.members.models import Relation


class StaffInput(InputModel):
    name: Annotated[str, PlainValidator(parse_name)]
    email: Annotated[str, PlainValidator(parse_email)]
    member_no: Annotated[str, PlainValidator(parse_member_no)]
    staff_category: Annotated[str, PlainValidator(parse_staff_category)]
    card_valid_year: Annotated[int, PlainValidator(parse_year)]
    locale: Locale
    is_verifier: Checkbox
    is_approver: Checkbox

    @property
    def roles(self) -> list[Role]:
        roles = [Role.MEMBER]
        if self.is_verifier:
            roles.append(Role.VERIFIER)
        if self.is_approver:
            roles.append(Role.APPROVER)
        return roles


class DependantInput(InputModel):
    """`parse_values` requires the context value `today`."""

    name: Annotated[str, PlainValidator(parse_name)]
    relation: Relation
    birth_date: date
    coverage_end_date: date | None
    is_active: Checkbox

    @field_validator("birth_date", mode="plain")
    @classmethod
    def parse_birth_date(cls, text: str, info: ValidationInfo[dict[str, date]]) -> date:
        return dates.parse_birth_date(text, info.context["today"])

    @field_validator("coverage_end_date", mode="plain")
    @classmethod
    def parse_coverage_end_date(
        cls, text: str, info: ValidationInfo[dict[str, date]]
    ) -> date | None:
        if not clean_text(text):
            return None
        coverage_end_date = dates.parse_coverage_end_date(text, info.context["today"])
        if "birth_date" in info.data:
            dates.check_coverage_end_date(coverage_end_date, info.data["birth_date"])
        return coverage_end_date
