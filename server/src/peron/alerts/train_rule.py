"""The rule for saved trains: a delay that rises above 10 minutes, or a cancellation."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from peron.alerts.models import AlertKind, TrainDisruption
from peron.alerts.service import AlertCandidate
from peron.clock import get_local_date
from peron.favourites.models import FavouriteTrain
from peron.trains.freshness import LIVE_VALUE_MAX_AGE
from peron.trains.models import StopTime, Train, TrainState
from peron.trains.schemas import TrainSummary
from peron.trains.service import PAST_DAY_COUNT, TRAIN_SUMMARIES, fetch_train_summaries
from peron.users.models import User

DELAY_THRESHOLD_MINUTES = 10
EXPIRY_AFTER_ARRIVAL = timedelta(hours=1)

USER_TOGGLES = {
    AlertKind.DELAY: User.delay_alerts_on,
    AlertKind.CANCELLATION: User.cancellation_alerts_on,
}

LAST_KNOWN_ARRIVAL = func.greatest(
    Train.sched_arr,
    select(func.max(StopTime.exp_arr)).where(StopTime.trip_id == Train.trip_id).scalar_subquery(),
)

# An unknown delay is NULL and satisfies neither comparison, so a gap in the live data does not
# end a disruption.
END_CONDITIONS = {
    AlertKind.DELAY: Train.delay_min <= DELAY_THRESHOLD_MINUTES,
    AlertKind.CANCELLATION: Train.state != TrainState.CANCELLED,
}


def build_disruption_filters(now: datetime) -> dict[AlertKind, ColumnElement[bool]]:
    """Return, for each kind, the filter for the trains that an alert would be true of now."""
    is_saveable_run = (
        ~Train.withdrawn
        & (Train.run_date >= get_local_date(now) - timedelta(days=PAST_DAY_COUNT))
        & (Train.trip_id == func.concat(func.to_char(Train.run_date, "YYYY-MM-DD_"), Train.number))
    )
    return {
        AlertKind.DELAY: is_saveable_run
        & Train.state.in_([TrainState.SCHEDULED, TrainState.RUNNING])
        & (Train.live_updated_at >= now - LIVE_VALUE_MAX_AGE)
        & (Train.delay_min > DELAY_THRESHOLD_MINUTES),
        AlertKind.CANCELLATION: is_saveable_run
        & (Train.state == TrainState.CANCELLED)
        & (now < LAST_KNOWN_ARRIVAL),
    }


async def update_disruptions(session: AsyncSession, now: datetime) -> None:
    for kind, is_disrupted in build_disruption_filters(now).items():
        await session.execute(
            delete(TrainDisruption).where(
                TrainDisruption.kind == kind,
                TrainDisruption.trip_id == Train.trip_id,
                END_CONDITIONS[kind],
            )
        )
        new_rows = select(Train.trip_id, literal(kind.value), literal(now)).where(is_disrupted)
        await session.execute(
            insert(TrainDisruption)
            .from_select(["trip_id", "kind", "started_at"], new_rows)
            .on_conflict_do_nothing()
        )


def build_train_candidate(
    user_id: UUID, kind: AlertKind, train: TrainSummary, started_at: datetime
) -> AlertCandidate:
    expected_arrival = train.sched_arr.astimezone(UTC) + timedelta(minutes=train.delay_min or 0)
    return AlertCandidate(
        user_id=user_id,
        kind=kind,
        item_key=f"train/{train.number}",
        subject_id=train.trip_id,
        details={
            "trip_id": train.trip_id,
            "train_number": train.number,
            "origin_name": train.origin_name,
            "destination_name": train.destination_name,
            "delay_min": train.delay_min,
        },
        started_at=started_at,
        # A cancelled train has no delay, so its scheduled arrival can already be in the past.
        expires_at=max(expected_arrival, started_at) + EXPIRY_AFTER_ARRIVAL,
    )


async def find_train_candidates(session: AsyncSession, now: datetime) -> list[AlertCandidate]:
    """Return the disruptions that hold now and started after the train was saved."""
    candidates = []
    for kind, is_disrupted in build_disruption_filters(now).items():
        summaries = await fetch_train_summaries(session, now, TRAIN_SUMMARIES.where(is_disrupted))
        trains = {train.trip_id: train for train in summaries}
        rows = await session.execute(
            select(FavouriteTrain.user_id, TrainDisruption.trip_id, TrainDisruption.started_at)
            .join_from(TrainDisruption, Train)
            .join(FavouriteTrain, FavouriteTrain.train_number == Train.number)
            .join(User, User.id == FavouriteTrain.user_id)
            .where(
                TrainDisruption.kind == kind,
                TrainDisruption.trip_id.in_(trains),
                TrainDisruption.started_at >= FavouriteTrain.created_at,
                FavouriteTrain.alerts_on,
                USER_TOGGLES[kind],
            )
            .order_by(Train.sched_dep)
        )
        candidates += [
            build_train_candidate(user_id, kind, trains[trip_id], started_at)
            for user_id, trip_id, started_at in rows
        ]
    return candidates
