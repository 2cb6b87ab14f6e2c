"""The state that the dev panel and the end-to-end tests change, and its routes."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request
from pydantic import ConfigDict

from peron.notices.schemas import TrafficStatus
from peron.schemas import Schema


class ControlState(Schema):
    model_config = ConfigDict(extra="forbid")

    feed_outage: bool = False
    traffic_status: TrafficStatus = TrafficStatus.DISRUPTED


def get_control_state(request: Request) -> ControlState:
    state: ControlState = request.app.state.control
    return state


ControlStateDependency = Annotated[ControlState, Depends(get_control_state)]

router = APIRouter(prefix="/control")


@router.get("")
async def get_control(state: ControlStateDependency) -> ControlState:
    return state


@router.patch("")
async def update_control(changes: ControlState, state: ControlStateDependency) -> ControlState:
    """Change the fields that the body names and keep the others."""
    for field_name in changes.model_fields_set:
        setattr(state, field_name, getattr(changes, field_name))
    return state
