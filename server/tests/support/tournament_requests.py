from tests.support.requests import post_booking, read_json

FAHAD = {"name": "Fahad", "phone": "+96599000001"}
BADER = {"name": "Bader", "phone": "+96599000002"}
SALEM = {"name": "Salem", "phone": "+96599000003"}


def build_members(count, team_index=0):
    return [
        {"name": f"Member {index}", "phone": f"+9659901{team_index:02}{index:02}"}
        for index in range(count)
    ]


def build_team(members):
    return {"name": "Salmiya Falcons", "members": members}


async def post_role(client, session, kind, qty=1, **overrides):
    total_fils = getattr(session.tournament, f"{kind}_fee_fils") * qty
    return await post_booking(
        client, session, qty, **{"kind": kind, "expectedTotalFils": total_fils} | overrides
    )


async def post_team(client, session, members=(FAHAD, BADER), **overrides):
    return await post_role(client, session, "team", **{"team": build_team(members)} | overrides)


async def post_team_validation(client, session, members):
    return await client.post(
        "/teams/validate", json={"sessionId": str(session.id), "team": build_team(members)}
    )


async def post_member(client, booking, member):
    return await client.post(f"/bookings/{booking['id']}/team/members", json=member)


def get_member_path(booking, index):
    return f"/bookings/{booking['id']}/team/members/{booking['team']['members'][index]['id']}"


async def post_leave(client, booking):
    return await client.post(f"/bookings/{booking['id']}/team/leave")


async def fetch_offer(client, session):
    [offer] = read_json(await client.get(f"/activities/{session.activity_id}"))["sessions"]
    return offer


async def fetch_spots_left(client, session):
    tournament = (await fetch_offer(client, session))["tournament"]
    return {kind: tournament[kind]["spotsLeft"] for kind in ("team", "player", "supporter")}


def get_names(members):
    return [member["name"] for member in members]
