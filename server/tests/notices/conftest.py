import pytest

from peron.notices.jobs import poll_notices
from tests.notices.pages import build_page


@pytest.fixture
def poll_page(feed_server, job_context):
    async def poll(*items):
        feed_server.set_response("/notices", build_page(*items))
        await poll_notices(job_context)

    return poll
