from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Connection, Double, Index, Text, event
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapper
from sqlmodel import Field, SQLModel

from pulih.centres.search_terms import build_search_terms
from pulih.database import create_enum_check, create_enum_type


class CentreType(StrEnum):
    CLINIC = "clinic"
    HOSPITAL = "hospital"
    DENTAL = "dental"
    OPTICAL = "optical"


class TreatmentCentre(SQLModel, table=True):
    __tablename__ = "treatment_centres"
    __table_args__ = (
        create_enum_check("type", CentreType),
        Index("ix_treatment_centres_lat_lng", "lat", "lng"),
        # With fastupdate, each search would scan the entries that the last import left pending.
        Index(
            "ix_treatment_centres_search_terms",
            "search_terms",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    centre_code: str | None = Field(default=None, unique=True)
    name: str
    type: CentreType = Field(sa_type=create_enum_type(CentreType))
    is_panel: bool = False
    lat: float = Field(sa_type=Double)
    lng: float = Field(sa_type=Double)
    address: str | None = None
    town: str | None = None
    district: str | None = None
    postcode: str | None = None
    state: str | None = None
    phone: str | None = None
    hours: str | None = None
    # Derived from the name and address fields on each flush. A bulk write must set it itself.
    search_terms: list[str] = Field(default_factory=list, sa_type=ARRAY(Text), repr=False)


@event.listens_for(TreatmentCentre, "before_insert")
@event.listens_for(TreatmentCentre, "before_update")
def _update_search_terms(
    mapper: Mapper[TreatmentCentre], connection: Connection, centre: TreatmentCentre
) -> None:
    centre.search_terms = build_search_terms(centre)
