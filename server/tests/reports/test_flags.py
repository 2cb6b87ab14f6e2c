from uuid import uuid4

import pytest

from tests.accounts import get_refusal
from tests.builders import TODAY, ZAGREB
from tests.passengers import add_flags, flag_report, get_report_count, list_reports


async def test_two_flags_leave_a_report_visible(client, create_account, report):
    await add_flags(client, create_account, report["id"], 2)

    assert len(await list_reports(client)) == 1


async def test_third_flag_hides_a_report_from_the_list_and_the_count(
    client, create_account, report
):
    await add_flags(client, create_account, report["id"], 3)

    assert (await list_reports(client), await get_report_count(client)) == ([], 0)


async def test_repeated_flags_of_one_user_count_once(client, create_account, report):
    reader = await create_account()

    responses = [await flag_report(client, reader, report["id"]) for _ in range(3)]

    assert {response.status_code for response in responses} == {204}
    assert len(await list_reports(client)) == 1


async def test_only_its_user_sees_a_flag(client, create_account, passenger, report):
    reader = await create_account()
    await flag_report(client, reader, report["id"])

    readers = [reader, passenger, None]
    flags = [(await list_reports(client, each))[0]["isFlagged"] for each in readers]

    assert flags == [True, False, False]


async def test_own_report_cannot_be_flagged(client, passenger, report):
    assert get_refusal(await flag_report(client, passenger, report["id"])) == (403, "own_report")


async def test_unknown_report_cannot_be_flagged(client, account):
    assert get_refusal(await flag_report(client, account, uuid4())) == (404, "report_not_found")


@pytest.mark.parametrize(("flag_count", "expected_count"), [(2, 1), (3, 0)])
@pytest.mark.parametrize(
    ("path", "list_name"),
    [("/trains", "trains"), (f"/timetable?from={ZAGREB}&to=karlovac&date={TODAY}", "trips")],
    ids=["trains", "timetable"],
)
async def test_list_row_counts_only_visible_reports(
    client, create_account, report, path, list_name, flag_count, expected_count
):
    await add_flags(client, create_account, report["id"], flag_count)

    [row] = (await client.get(path)).json()[list_name]

    assert row["reportCount"] == expected_count
