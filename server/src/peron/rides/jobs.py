from datetime import timedelta

from sqlalchemy import delete, select

from peron.rides.models import Ride, RideState
from peron.rides.rules import get_ride_end
from peron.scheduling import JobContext

RIDE_RETENTION = timedelta(days=7)


async def end_finished_rides(context: JobContext) -> None:
    """Record the end of each active ride whose train has arrived or whose time has run out."""
    now = context.clock.now()
    async with context.session_factory.begin() as session:
        rides = await session.scalars(
            select(Ride)
            .where(Ride.state == RideState.ACTIVE)
            .with_for_update(of=Ride, key_share=True, skip_locked=True)
        )
        for ride in rides:
            if ride_end := get_ride_end(ride.train, now):
                ride.state, ride.ended_at = ride_end


async def delete_old_rides(context: JobContext) -> None:
    """Delete ended rides with their coordinates. Their reports stay."""
    cutoff = context.clock.now() - RIDE_RETENTION
    async with context.session_factory.begin() as session:
        await session.execute(delete(Ride).where(Ride.ended_at <= cutoff))
