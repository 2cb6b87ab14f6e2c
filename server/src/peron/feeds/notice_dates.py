"""Reads a notice's validity from the dates in its title and body."""

import re
from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import date

MONTH_NAMES = (
    "siječnja",
    "veljače",
    "ožujka",
    "travnja",
    "svibnja",
    "lipnja",
    "srpnja",
    "kolovoza",
    "rujna",
    "listopada",
    "studenog",
    "prosinca",
)
MONTH_PATTERN = "|".join(MONTH_NAMES)

# "30. listopada 2026." or "do 30. studenoga". Street names such as "Ulica 30. svibnja" match too,
# so a date counts only with "do" (until) or a year.
BODY_DATE = re.compile(
    rf"(?P<until>\bdo\s+)?\b(?P<day>\d\d?)\.\s*(?P<month>{MONTH_PATTERN})a?(?:\s+(?P<year>20\d\d))?"
)
# The parenthesised dates of a title, such as "(2. - 6. i 9. - 12.11.)" or "(do 12.12.)".
TITLE_DATES = re.compile(r"\(\s*((?:od|do)?\s*\d[^()]*)\)", re.IGNORECASE)
PERIOD_SEPARATOR = re.compile(r",|\s(?:i|te)\s")
RANGE_SEPARATOR = re.compile(r"[-\N{EN DASH}]|\bdo\b")
TITLE_DATE = re.compile(r"(?:od)?(?P<day>\d\d?)(?:\.(?P<month>\d\d?))?(?:\.\d{4})?\.?")

# Notices are published months ahead but linger only briefly, so when a year is inferred, a day in
# the past counts as this many days in the future.
PAST_DAY_WEIGHT = 3


@dataclass(frozen=True)
class DatePeriod:
    """Consecutive days, both ends included. An end is None when the notice does not give it."""

    start: date | None
    end: date | None


@dataclass(frozen=True)
class TitleDate:
    day: int
    month: int | None


TitlePeriod = tuple[TitleDate | None, TitleDate | None]


def parse_periods(title: str, body: str, today: date) -> list[DatePeriod]:
    """Return at least one period, in order. Unreadable dates give one period with no ends."""
    body_dates = list(BODY_DATE.finditer(body.lower()))
    dates_with_year = [_resolve_body_date(match, today) for match in body_dates if match["year"]]
    reference_date = max(filter(None, dates_with_year), default=today)
    periods = _infer_years(_parse_title_periods(title), reference_date)

    last_period = periods[-1]
    last_title_date = last_period.end or last_period.start
    body_ends = [
        _resolve_body_date(match, last_title_date or today)
        for match in body_dates
        if match["until"]
    ]
    body_end = max(filter(None, body_ends), default=None)
    if body_end and body_end >= (last_title_date or date.min):
        periods[-1] = replace(last_period, end=body_end)
    return periods


def _resolve_body_date(match: re.Match[str], reference_date: date) -> date | None:
    """Convert a BODY_DATE match; without a year, to the date nearest to `reference_date`."""
    years = [int(match["year"])] if match["year"] else _get_adjacent_years(reference_date)
    candidates = []
    for year in years:
        with suppress(ValueError):
            candidates.append(date(year, MONTH_NAMES.index(match["month"]) + 1, int(match["day"])))
    return min(candidates, key=lambda candidate: abs(candidate - reference_date), default=None)


def _get_adjacent_years(reference_date: date) -> list[int]:
    return [reference_date.year - 1, reference_date.year, reference_date.year + 1]


def _parse_title_periods(title: str) -> list[TitlePeriod]:
    """Return no period when the title has no dates or any of them is unreadable."""
    match = TITLE_DATES.search(title)
    if match is None:
        return []
    try:
        return [_parse_title_period(text) for text in PERIOD_SEPARATOR.split(match[1].lower())]
    except ValueError:
        return []


def _parse_title_period(text: str) -> TitlePeriod:
    match ["".join(part.split()) for part in RANGE_SEPARATOR.split(text)]:
        case ["", end]:
            return None, _parse_title_date(end)
        case [start, end]:
            return _parse_title_date(start), _parse_title_date(end)
        case [start] if start.startswith("od"):
            return _parse_title_date(start), None
        case [day]:
            return _parse_title_date(day), _parse_title_date(day)
        case _:
            raise ValueError(f"text={text!r} is not a date range")


def _parse_title_date(text: str) -> TitleDate:
    match = TITLE_DATE.fullmatch(text)
    if match is None:
        raise ValueError(f"text={text!r} is not a date")
    return TitleDate(int(match["day"]), int(match["month"]) if match["month"] else None)


def _infer_years(title_periods: list[TitlePeriod], reference_date: date) -> list[DatePeriod]:
    """Place `title_periods` in the years that bring them nearest to `reference_date`."""
    candidates = []
    for last_year in _get_adjacent_years(reference_date):
        with suppress(ValueError):
            candidates.append(_resolve_periods(title_periods, last_year))
    if not title_periods or not candidates:
        return [DatePeriod(None, None)]
    return min(candidates, key=lambda periods: _get_distance_days(periods, reference_date))


def _resolve_periods(title_periods: list[TitlePeriod], last_year: int) -> list[DatePeriod]:
    """Complete the dates from last to first, because each omits what the next one states.

    Raise ValueError when a date does not exist or the dates are out of order.
    """
    next_date = date(last_year, 12, 31)
    next_month: int | None = None

    def resolve_date(title_date: TitleDate | None) -> date | None:
        nonlocal next_date, next_month
        if title_date is None:
            return None
        month = title_date.month or next_month
        if month is None:
            raise ValueError(f"day={title_date.day} has no month")
        resolved = date(next_date.year - (month > next_date.month), month, title_date.day)
        if resolved > next_date:
            raise ValueError(f"date={resolved} is after the date that follows it, {next_date}")
        next_date, next_month = resolved, month
        return resolved

    periods = [
        DatePeriod(end=resolve_date(end), start=resolve_date(start))
        for start, end in reversed(title_periods)
    ]
    return periods[::-1]


def _get_distance_days(periods: list[DatePeriod], reference_date: date) -> int:
    dates = [day for period in periods for day in (period.start, period.end) if day]
    days_until_start = (dates[0] - reference_date).days
    days_since_end = (reference_date - dates[-1]).days
    return max(days_until_start, days_since_end * PAST_DAY_WEIGHT, 0)
