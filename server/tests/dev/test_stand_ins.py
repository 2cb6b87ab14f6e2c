import httpx
import pytest

from dev.database import prepare_database
from dev.settings import DevSettings
from dev.stand_ins import create_stand_in_app


@pytest.fixture
async def stand_ins(clock):
    transport = httpx.ASGITransport(create_stand_in_app(DevSettings(dev_gtfs_path=None), clock))
    async with httpx.AsyncClient(transport=transport, base_url="http://stand-ins.test") as client:
        yield client


async def test_patch_control_keeps_the_fields_that_it_omits(stand_ins):
    await stand_ins.patch("/control", json={"trafficStatus": "severe"})
    await stand_ins.patch("/control", json={"feedOutage": True})

    response = await stand_ins.get("/control")

    assert response.json() == {"feedOutage": True, "trafficStatus": "severe"}


async def test_patch_control_rejects_an_unknown_field(stand_ins):
    response = await stand_ins.patch("/control", json={"outage": True})

    assert response.status_code == 422


async def test_feed_outage_fails_the_live_feed(stand_ins):
    await stand_ins.patch("/control", json={"feedOutage": True})

    response = await stand_ins.get("/feeds/trip_updates.pb")

    assert response.status_code == 503


def test_prepare_database_names_the_fix_when_postgresql_is_down(tmp_path):
    settings = DevSettings(postgres_url=f"postgresql://postgres@/?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"Start PostgreSQL.*POSTGRES_URL"):
        prepare_database(settings, reset=False)
