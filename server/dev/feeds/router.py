"""The three upstream feeds."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse

from dev.control import ControlStateDependency
from dev.feeds.notices_page import render_notices_page
from dev.feeds.simulator import FeedSimulator
from peron.clock import get_local_date
from peron.dependencies import CurrentTime

router = APIRouter(prefix="/feeds")


def get_feed_simulator(request: Request) -> FeedSimulator:
    simulator: FeedSimulator = request.app.state.feed_simulator
    return simulator


FeedSimulatorDependency = Annotated[FeedSimulator, Depends(get_feed_simulator)]


@router.get("/gtfs.zip")
def get_timetable(simulator: FeedSimulatorDependency) -> Response:
    return Response(simulator.gtfs_zip, media_type="application/zip")


@router.get("/trip_updates.pb")
def get_trip_updates(
    simulator: FeedSimulatorDependency, control: ControlStateDependency, now: CurrentTime
) -> Response:
    if control.feed_outage:
        return Response("simulated outage: feedOutage=true", status_code=503)
    return Response(simulator.build_trip_updates(now), media_type="application/x-protobuf")


@router.get("/notices")
def get_notices(control: ControlStateDependency, now: CurrentTime) -> HTMLResponse:
    return HTMLResponse(render_notices_page(control.traffic_status, get_local_date(now)))
