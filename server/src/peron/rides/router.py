from fastapi import APIRouter

from peron.auth.dependencies import CurrentUser, LockedUser
from peron.dependencies import CurrentTime, DatabaseSession
from peron.rides import service
from peron.rides.schemas import ActiveRideResponse, Ride, RideRequest

router = APIRouter(tags=["rides"])


@router.post("/rides", status_code=201)
async def confirm_ride(
    body: RideRequest, user: LockedUser, session: DatabaseSession, now: CurrentTime
) -> Ride:
    """Confirm a ride and end any other. Confirming the same train again returns its ride.

    Refusals: `ride_too_far`, `train_not_departed`, `train_finished`, `train_cancelled`,
    `ride_expired`, `user_suspended`, `train_not_found`.
    """
    ride = await service.confirm_ride(session, user, body, now)
    return await service.build_ride_response(session, ride)


@router.get("/me/ride")
async def get_active_ride(
    user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> ActiveRideResponse:
    ride = await service.find_active_ride(session, user, now)
    return ActiveRideResponse(
        ride=await service.build_ride_response(session, ride) if ride else None
    )


@router.delete("/me/ride", status_code=204)
async def end_ride(user: LockedUser, session: DatabaseSession, now: CurrentTime) -> None:
    """End the active ride. Idempotent."""
    await service.end_active_ride(session, user, now)
