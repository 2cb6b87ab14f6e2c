"""Applies one GTFS-Realtime trip update to a train's stop times. No database access."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from peron.feeds.gtfs_realtime import DropReason, StopUpdate, TripUpdate, UnusableUpdateError
from peron.trains.freshness import MAX_DELAY
from peron.trains.models import StopTime


@dataclass
class Prediction:
    exp_arr: datetime | None
    exp_dep: datetime | None
    is_skipped: bool


def is_same_stop(stop_update: StopUpdate, stop_time: StopTime) -> bool:
    return (
        (stop_update.stop_sequence is not None or stop_update.stop_id is not None)
        and stop_update.stop_sequence in (None, stop_time.feed_stop_sequence)
        and stop_update.stop_id in (None, stop_time.feed_stop_id)
    )


def match_stop_updates(update: TripUpdate, stop_times: Sequence[StopTime]) -> dict[int, StopUpdate]:
    """Return the stop updates by `seq`, or raise if one is for a stop of another train."""
    stop_updates: dict[int, StopUpdate] = {}
    previous_seq = -1
    for stop_update in update.stop_updates:
        seqs = [stop.seq for stop in stop_times if is_same_stop(stop_update, stop)]
        if not seqs:
            raise UnusableUpdateError(DropReason.STOP_MISMATCH)
        # A stop_id that the train calls at twice means the call after the previous update.
        previous_seq = next((seq for seq in seqs if seq > previous_seq), seqs[0])
        stop_updates[previous_seq] = stop_update
    return stop_updates


def validate_delay(delay: timedelta | None) -> timedelta | None:
    if delay is not None and abs(delay) > MAX_DELAY:
        raise UnusableUpdateError(DropReason.INVALID_VALUE)
    return delay


def get_stop_delays(stop_update: StopUpdate, stop: StopTime) -> tuple[timedelta, timedelta] | None:
    """Return the arrival and departure delay. An event that is absent takes the other's."""
    arrival_delay = validate_delay(stop_update.arrival.get_delay(stop.scheduled_times.arrival))
    departure_delay = validate_delay(
        stop_update.departure.get_delay(stop.scheduled_times.departure)
    )
    delays = [delay for delay in (arrival_delay, departure_delay) if delay is not None]
    return (delays[0], delays[-1]) if delays else None


def add_delay(scheduled: datetime | None, delay: timedelta | None) -> datetime | None:
    return None if scheduled is None or delay is None else scheduled + delay


def predict_unlisted_stop(
    stop: StopTime, trip_delay: timedelta | None, now: datetime
) -> Prediction:
    """Predict a stop before the first stop update: usually one that the train has left."""
    last_known = Prediction(stop.exp_arr, stop.exp_dep, stop.cancelled)
    predicted = Prediction(
        add_delay(stop.sched_arr, trip_delay), add_delay(stop.sched_dep, trip_delay), False
    )
    predicted_time = predicted.exp_dep or predicted.exp_arr
    if predicted_time is None:
        return last_known
    if predicted_time <= now and (stop.exp_arr or stop.exp_dep):
        return last_known
    return predicted


def predict_stops(
    update: TripUpdate, stop_times: Sequence[StopTime], now: datetime
) -> list[Prediction]:
    stop_updates = match_stop_updates(update, stop_times)
    first_seq = min(stop_updates, default=len(stop_times))
    delay = validate_delay(update.delay)
    predictions = [predict_unlisted_stop(stop, delay, now) for stop in stop_times[:first_seq]]

    latest_reported_time: datetime | None = None
    for stop in stop_times[first_seq:]:
        stop_update = stop_updates.get(stop.seq, StopUpdate())
        reported_delays = get_stop_delays(stop_update, stop)
        if stop_update.has_no_data:
            delay = reported_delays = None

        expected_times = []
        for index, scheduled in enumerate((stop.sched_arr, stop.sched_dep)):
            if reported_delays and scheduled:
                # A reported time never precedes an earlier reported time.
                reported_time = scheduled + reported_delays[index]
                latest_reported_time = max(reported_time, latest_reported_time or reported_time)
                delay = latest_reported_time - scheduled
            expected_times.append(add_delay(scheduled, delay))
        exp_arr, exp_dep = expected_times
        predictions.append(Prediction(exp_arr, exp_dep, stop_update.is_skipped))
    if stop_updates and update.delay is None:
        limit_outdated_delays(predictions, stop_times, first_seq, now)
    return predictions


def limit_outdated_delays(
    predictions: Sequence[Prediction], stop_times: Sequence[StopTime], first_seq: int, now: datetime
) -> None:
    """Cap the kept delays of stops that seem to lie ahead at the first reported delay.

    A train that recovers time leaves a stop before its last prediction, and the stop drops out of
    the feed. Uncapped, it would remain the next stop.
    """
    first_stop, first_prediction = stop_times[first_seq], predictions[first_seq]
    first_time = first_prediction.exp_arr or first_prediction.exp_dep
    if first_time is None:
        return
    max_delay = first_time - first_stop.scheduled_times.arrival
    for stop, prediction in zip(stop_times[:first_seq], predictions, strict=False):
        if prediction.exp_arr and prediction.exp_arr > now:
            prediction.exp_arr = min(prediction.exp_arr, stop.scheduled_times.arrival + max_delay)
        if prediction.exp_dep and prediction.exp_dep > now:
            prediction.exp_dep = min(prediction.exp_dep, stop.scheduled_times.departure + max_delay)


def limit_to_later_times(predictions: Sequence[Prediction]) -> None:
    """Move a kept or propagated time back when it lies after a later stop's time."""
    limit: datetime | None = None
    for prediction in reversed(predictions):
        if prediction.exp_dep:
            prediction.exp_dep = limit = min(prediction.exp_dep, limit or prediction.exp_dep)
        if prediction.exp_arr:
            prediction.exp_arr = limit = min(prediction.exp_arr, limit or prediction.exp_arr)


def apply_trip_update(update: TripUpdate, stop_times: Sequence[StopTime], now: datetime) -> None:
    """Write expected times and skipped stops, or raise `UnusableUpdateError` and write nothing."""
    if update.is_cancelled:
        # The last known times stay: they keep a late train listed after it is cancelled.
        match_stop_updates(update, stop_times)
        return
    predictions = predict_stops(update, stop_times, now)
    limit_to_later_times(predictions)
    for stop, prediction in zip(stop_times, predictions, strict=True):
        stop.exp_arr = prediction.exp_arr
        stop.exp_dep = prediction.exp_dep
        stop.cancelled = prediction.is_skipped
