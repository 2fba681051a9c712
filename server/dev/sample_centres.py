"""Fictional centres around real towns. Their phone numbers cannot be dialled."""

import csv
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from pulih.centres.models import TreatmentCentre

SAMPLE_CENTRES_PATH = Path(__file__).with_suffix(".csv")


def add_sample_centres(session: AsyncSession) -> None:
    with SAMPLE_CENTRES_PATH.open(encoding="utf-8", newline="") as stream:
        for row in csv.DictReader(stream):
            values = {name: cell for name, cell in row.items() if cell}
            session.add(TreatmentCentre.model_validate(values))
