from typing import Literal

from fastapi import APIRouter

from peron.schemas import Schema

router = APIRouter(tags=["operations"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthResponse:
    """Report that the process answers. No database access."""
    return HealthResponse(status="ok")
