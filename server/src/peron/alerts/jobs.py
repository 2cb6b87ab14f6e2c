from peron.alerts import service
from peron.alerts.notice_rule import find_notice_candidates
from peron.alerts.train_rule import find_train_candidates, update_disruptions
from peron.scheduling import JobContext


async def send_train_alerts(context: JobContext) -> None:
    now = context.clock.now()
    async with context.session_factory.begin() as session:
        await update_disruptions(session, now)
        await service.send_due_alerts(session, await find_train_candidates(session, now), now)


async def send_notice_alerts(context: JobContext) -> None:
    now = context.clock.now()
    async with context.session_factory.begin() as session:
        await service.send_due_alerts(session, await find_notice_candidates(session, now), now)


async def delete_expired_alerts(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await service.delete_expired_alerts(session, context.clock.now())
