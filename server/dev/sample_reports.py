"""Keeps sample reports on the running trains whose number is a multiple of 3."""

import asyncio
import random
from datetime import datetime, timedelta
from itertools import cycle
from uuid import NAMESPACE_DNS, uuid5

import structlog
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from peron.clock import Clock
from peron.database import AdvisoryLock, SessionFactory, acquire_transaction_lock
from peron.reports.models import Flag, Report, ReportType
from peron.reports.service import add_report, flag_report
from peron.trains.models import Train, TrainState
from peron.users.models import AuthProvider, User

SEED_INTERVAL_SECONDS = 3
TRAIN_NUMBER_DIVISOR = 3

logger = structlog.get_logger()

# The authors have no login, so the test logins stay free of the 3-minute limit.
AUTHOR_NAMES = ["Lucija", "Tomislav", "Maja", "Davor"]
SAMPLE_REPORTS = [
    (ReportType.CROWDED, "U prva dva vagona može se samo stajati."),
    (ReportType.SEATS_FREE, "U zadnjem vagonu ima dosta slobodnih mjesta."),
    (ReportType.DELAY_CAUSE, "Čekali smo križanje s vlakom iz suprotnog smjera."),
    (ReportType.STOPPED, "Stajali smo nekoliko minuta na otvorenoj pruzi."),
    (ReportType.CLIMATE, None),
    (ReportType.CLEANLINESS, "WC u drugom vagonu ne radi."),
    (ReportType.OTHER, "Utičnice rade, Wi-Fi ne."),
]
FLAG_COUNTS_BY_TEXT = {
    "Prodajem bicikl, skoro nov. Javite se u trećem vagonu!": 3,
    "Najgori vlak ikad, a ni putnici nisu ništa bolji.": 2,
    "Zna li netko rezultat utakmice?": 1,
}


async def merge_authors(session: AsyncSession, now: datetime) -> list[User]:
    return [
        await session.merge(
            User(
                id=uuid5(NAMESPACE_DNS, name),
                display_name=name,
                auth_provider=AuthProvider.EMAIL,
                created_at=now,
            )
        )
        for name in AUTHOR_NAMES
    ]


async def list_unseeded_trains(session: AsyncSession) -> list[Train]:
    trains = await session.scalars(
        select(Train)
        .where(
            Train.state == TrainState.RUNNING,
            ~select(Report).where(Report.trip_id == Train.trip_id).exists(),
        )
        .order_by(Train.trip_id)
    )
    return [
        train
        for train in trains
        if train.number.isdecimal() and int(train.number) % TRAIN_NUMBER_DIVISOR == 0
    ]


async def add_train_reports(
    session: AsyncSession, train: Train, authors: list[User], now: datetime
) -> None:
    generator = random.Random(train.trip_id)
    samples = generator.sample(SAMPLE_REPORTS, generator.randint(1, 3))
    time_on_board = max(now - train.sched_dep, timedelta())
    for (report_type, text), author in zip(samples, generator.sample(authors, 3), strict=False):
        created_at = now - time_on_board * generator.random()
        report = Report(
            trip_id=train.trip_id, author=author, type=report_type, text=text, created_at=created_at
        )
        await add_report(session, report)


async def add_flagged_reports(
    session: AsyncSession, trains: list[Train], authors: list[User], now: datetime
) -> None:
    author, *readers = authors
    for (text, flag_count), train in zip(FLAG_COUNTS_BY_TEXT.items(), cycle(trains)):
        report = Report(
            trip_id=train.trip_id, author=author, type=ReportType.OTHER, text=text, created_at=now
        )
        await add_report(session, report)
        for reader in readers[:flag_count]:
            await flag_report(session, reader, report.id, now)


async def seed_reports(session: AsyncSession, now: datetime) -> None:
    """Seed the trains that have no report, with flagged ones too while none awaits review."""
    trains = await list_unseeded_trains(session)
    if not trains:
        return
    # The live poll also updates many trains in one transaction.
    await acquire_transaction_lock(session, AdvisoryLock.TRAIN_WRITES)
    authors = await merge_authors(session, now)
    for train in trains:
        await add_train_reports(session, train, authors, now)
    open_flag = select(Flag).join(Report).where(~Flag.dismissed, ~Report.reviewed)
    if not await session.scalar(select(open_flag.exists())):
        await add_flagged_reports(session, trains, authors, now)


async def seed_reports_periodically(session_factory: SessionFactory, clock: Clock) -> None:
    while True:
        try:
            async with session_factory.begin() as session:
                await seed_reports(session, clock.now())
        except DBAPIError as error:
            logger.warning("sample_reports_not_seeded", cause=str(error.orig))
        await asyncio.sleep(SEED_INTERVAL_SECONDS)
