from datetime import date, datetime, time, timedelta
from itertools import pairwise

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from peron.clock import RAILWAY_TIME_ZONE
from peron.feeds.gtfs_times import parse_time_offset, resolve_time_offsets

DST_START, DST_END = date(2026, 3, 29), date(2026, 10, 25)

dst_service_dates = st.sampled_from(
    [day - timedelta(days=days_before) for day in (DST_START, DST_END) for days_before in (0, 1)]
)
summer_service_dates = st.dates(date(2026, 4, 1), date(2026, 10, 20))
trip_offsets = st.lists(st.integers(0, 37 * 60), min_size=2, max_size=12).map(
    lambda minutes: [timedelta(minutes=minute) for minute in sorted(minutes)]
)


@pytest.mark.parametrize(
    ("service_date", "texts", "expected_times"),
    [
        (date(2026, 5, 12), ["36:15:00"], ["2026-05-13T12:15+02:00"]),
        (DST_START, ["0:28:00"], ["2026-03-29T00:28+01:00"]),
        (DST_START, ["2:20:00", "3:00:00"], ["2026-03-29T03:20+02:00", "2026-03-29T04:00+02:00"]),
        (DST_END, ["2:50:00", "3:10:00"], ["2026-10-25T02:50+02:00", "2026-10-25T03:10+01:00"]),
    ],
    ids=["after 24:00", "before the skipped hour", "in the skipped hour", "repeated hour"],
)
def test_offsets_resolve_as_wall_clock_times(service_date, texts, expected_times):
    instants = resolve_time_offsets(service_date, map(parse_time_offset, texts))

    assert [
        instant.astimezone(RAILWAY_TIME_ZONE).isoformat(timespec="minutes") for instant in instants
    ] == expected_times


@seed(1)
@settings(deadline=None)
@given(st.integers(0, 99), st.integers(0, 59), st.integers(0, 59), st.sampled_from(["d", "02d"]))
def test_padded_and_unpadded_hours_parse_alike(hours, minutes, seconds, hour_format):
    offset = parse_time_offset(f"{hours:{hour_format}}:{minutes:02}:{seconds:02}")

    assert offset == timedelta(hours=hours, minutes=minutes, seconds=seconds)


@seed(1)
@settings(deadline=None)
@given(dst_service_dates, trip_offsets)
def test_dst_shortens_no_leg_and_adds_at_most_one_hour(service_date, offsets):
    instants = resolve_time_offsets(service_date, offsets)

    for (start, end), (start_offset, end_offset) in zip(
        pairwise(instants), pairwise(offsets), strict=True
    ):
        assert timedelta() <= (end - start) - (end_offset - start_offset) <= timedelta(hours=1)


@seed(1)
@settings(deadline=None)
@given(summer_service_dates, trip_offsets)
def test_times_equal_the_wall_clock_on_ordinary_dates(service_date, offsets):
    midnight = datetime.combine(service_date, time.min, RAILWAY_TIME_ZONE)

    assert resolve_time_offsets(service_date, offsets) == [midnight + offset for offset in offsets]
