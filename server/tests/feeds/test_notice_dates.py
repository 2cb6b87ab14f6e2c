from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from peron.feeds.notice_dates import MONTH_NAMES, DatePeriod, parse_periods

TODAY = date(2026, 10, 27)
SEEDED = settings(derandomize=True, deadline=None, max_examples=300)


def format_periods(periods):
    return " ".join(f"{period.start or ''}..{period.end or ''}" for period in periods)


@pytest.mark.parametrize(
    ("dates", "expected"),
    [
        ("(27.10.)", "2026-10-27..2026-10-27"),
        ("(19. - 30.10.)", "2026-10-19..2026-10-30"),
        ("(2.11. - 5.12.)", "2026-11-02..2026-12-05"),
        ("(29. i 30.10.)", "2026-10-29..2026-10-29 2026-10-30..2026-10-30"),
        ("(2. - 6. i 9. - 12.11.)", "2026-11-02..2026-11-06 2026-11-09..2026-11-12"),
        ("(do 12.12.)", "..2026-12-12"),
        ("(od 3.11.)", "2026-11-03.."),
        ("(od 3. do 5.11.)", "2026-11-03..2026-11-05"),
        ("(14.12. - 15.1.)", "2026-12-14..2027-01-15"),
        ("(19.\N{EN DASH}30. 10. 2026.)", "2026-10-19..2026-10-30"),
        ("(kolodvor) (3., 4.11)", "2026-11-03..2026-11-03 2026-11-04..2026-11-04"),
    ],
)
def test_parse_periods_reads_each_title_format(dates, expected):
    assert format_periods(parse_periods(f"Knin - Split {dates}", "", TODAY)) == expected


@pytest.mark.parametrize("dates", ["", "(uskoro)", "(31.11.)", "(5.13.)", "(9. - 2.11.)", "(5.)"])
def test_parse_periods_gives_no_ends_for_unreadable_dates(dates):
    assert parse_periods(f"Knin - Split {dates}", "", TODAY) == [DatePeriod(None, None)]


@pytest.mark.parametrize(
    ("body", "expected_end"),
    [
        ("od 26. listopada do 30. listopada u 18.30 sati", date(2026, 10, 30)),
        ("do 3. studenoga 2026.", date(2026, 11, 3)),
        ("do 8. siječnja", date(2027, 1, 8)),
        ("do 9. listopada 2026.", date(2026, 10, 26)),
        ("Autobusi staju u Ulici 30. studenoga.", date(2026, 10, 26)),
        ("do 31. studenoga", date(2026, 10, 26)),
    ],
)
def test_parse_periods_ends_on_a_later_end_date_in_the_body(body, expected_end):
    periods = parse_periods("Buzet - Pazin (5. - 26.10.)", body, TODAY)

    assert periods == [DatePeriod(date(2026, 10, 5), expected_end)]


def test_parse_periods_takes_the_year_from_the_body():
    periods = parse_periods("Knin - Split (do 12.12.)", "do 12. prosinca 2027.", date(2027, 1, 10))

    assert periods == [DatePeriod(None, date(2027, 12, 12))]


def test_parse_periods_takes_the_end_from_the_body_when_the_title_has_no_dates():
    periods = parse_periods("Knin - Split", "Radovi traju do 20. listopada.", TODAY)

    assert periods == [DatePeriod(None, date(2026, 10, 20))]


def format_title(periods):
    """Formats as the operator does: a month is omitted when the next date has the same one."""
    days = [day for period in periods for day in (period.start, period.end)]
    texts = [
        f"{day.day}." if next_day and day.month == next_day.month else f"{day.day}.{day.month}."
        for day, next_day in zip(days, [*days[1:], None], strict=True)
    ]
    ranges = [f"{start} - {end}" for start, end in zip(texts[::2], texts[1::2], strict=True)]
    return f"Knin - Split ({' i '.join(ranges)})"


@st.composite
def draw_periods(draw):
    first_day = draw(st.dates(date(2024, 1, 1), date(2032, 12, 31)))
    offsets = sorted(draw(st.sets(st.integers(0, 120), min_size=2, max_size=6)))
    days = [first_day + timedelta(offset) for offset in offsets]
    return [DatePeriod(start, end) for start, end in zip(days[::2], days[1::2], strict=False)]


@SEEDED
@given(draw_periods(), st.integers(-120, 45))
def test_parse_periods_recovers_the_years_of_a_title_near_today(periods, today_offset):
    today = (periods[0].start if today_offset < 0 else periods[-1].end) + timedelta(today_offset)

    assert parse_periods(format_title(periods), "", today) == periods


@SEEDED
@given(draw_periods(), st.dates(date(2020, 1, 1), date(2040, 1, 1)))
def test_parse_periods_ignores_today_when_the_body_has_a_year(periods, today):
    end = periods[-1].end
    body = f"do {end.day}. {MONTH_NAMES[end.month - 1]} {end.year}."

    assert parse_periods(format_title(periods), body, today) == periods


@SEEDED
@given(st.lists(st.sampled_from([*"0123", "29.", "2.", "12.", " - ", " i ", "do ", "od ", ")"])))
def test_parse_periods_returns_ordered_dates_for_any_title(tokens):
    periods = parse_periods(f"Knin - Split ({''.join(tokens)})", "", TODAY)

    days = [day for period in periods for day in (period.start, period.end) if day]
    assert periods
    assert days == sorted(days)
