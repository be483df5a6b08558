import pytest

from tests.support.requests import get_refusal, read_json
from tests.support.staff_requests import post_sessions
from yamaa.scheduling.schemas import Weekday


async def post_preview(client, day="2027-01-11", time="18:00", repeat=None):
    return await client.post(
        "/staff/sessions/preview", json={"day": day, "time": time, "repeat": repeat}
    )


async def test_repeat_uses_kuwait_weekdays(staff_client, create_activity):
    activity = await create_activity()
    repeat = {"weekdays": ["saturday"], "until": "2027-01-23"}

    sessions = read_json(
        await post_sessions(staff_client, activity.id, time="00:30", repeat=repeat)
    )

    assert [session["startsAt"] for session in sessions] == [
        "2027-01-15T21:30:00Z",
        "2027-01-22T21:30:00Z",
    ]


async def test_repeat_omits_time_that_has_passed(staff_client):
    repeat = {"weekdays": ["monday"], "until": "2027-01-18"}

    preview = read_json(await post_preview(staff_client, time="09:00", repeat=repeat))

    assert preview["startTimes"] == ["2027-01-18T06:00:00Z"]


@pytest.mark.parametrize(
    ("until", "expected"),
    [
        ("2027-01-10", (422, "repeat_empty")),
        ("2027-01-11", None),
        ("2027-07-29", None),
        ("2027-07-30", (422, "repeat_limit_exceeded")),
    ],
)
async def test_repeat_has_1_to_200_sessions(staff_client, until, expected):
    response = await post_preview(staff_client, repeat={"weekdays": list(Weekday), "until": until})

    assert get_refusal(response) == expected


@pytest.mark.parametrize(
    ("time", "expected"), [("12:00", (422, "session_in_past")), ("12:01", None)]
)
async def test_single_session_starts_in_future(staff_client, time, expected):
    assert get_refusal(await post_preview(staff_client, time=time)) == expected
