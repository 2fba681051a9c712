"""The endpoint that load balancers and the app's reachability check poll."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select, true

from pulih.dependencies import DatabaseSession
from pulih.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", operation_id="getHealth")
@router.head("/health", include_in_schema=False)
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Responds with 200 while the database answers."""
    await session.exec(select(true()))
    return HealthResponse(status="ok")
