"""The base class and the bounded field types of every wire schema."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from pulih import limits

# PostgreSQL cannot store a NUL character in a text column.
NUL_FREE_PATTERN = r"^[^\x00]*$"

Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NUL_FREE_PATTERN)]
AmountSen = Annotated[int, Field(strict=True, ge=1, le=limits.MAX_AMOUNT_SEN)]
Year = Annotated[int, Field(ge=limits.MIN_YEAR, le=limits.MAX_YEAR)]
NonNegativeInt32 = Annotated[int, Field(ge=0, le=2**31 - 1)]


class ApiModel(BaseModel):
    """Has snake_case attributes and camelCase JSON. Every response field is present."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )
