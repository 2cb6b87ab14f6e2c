from datetime import timedelta

import structlog
from sqlalchemy import select

from peron.clock import get_local_date
from peron.database import AdvisoryLock, acquire_transaction_lock
from peron.reports.models import Report
from peron.rides.models import Ride
from peron.scheduling import JobContext
from peron.trains.models import Train
from peron.trains.service import PAST_DAY_COUNT, delete_trains

logger = structlog.get_logger()


async def prune_past_trains(context: JobContext) -> None:
    """Delete the trains before the import window that no ride or report refers to."""
    first_kept_date = get_local_date(context.clock.now()) - timedelta(days=PAST_DAY_COUNT)
    async with context.session_factory.begin() as session:
        await acquire_transaction_lock(session, AdvisoryLock.TRAIN_WRITES)
        train_count = await delete_trains(
            session,
            Train.run_date < first_kept_date,
            ~select(Ride).where(Ride.trip_id == Train.trip_id).exists(),
            ~select(Report).where(Report.trip_id == Train.trip_id).exists(),
        )
    logger.info("past_trains_pruned", train_count=train_count)
