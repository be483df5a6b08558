from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from yamaa.adapters.push import PushNotification
from yamaa.catalog.schemas import SessionAvailability
from yamaa.check_ins.schemas import RosterCounts
from yamaa.core.schemas import ApiModel


class SubscriptionMessage(ApiModel):
    type: Literal["subscribe", "unsubscribe"]
    session_ids: list[UUID]


class RosterSubscriptionMessage(ApiModel):
    type: Literal["subscribe_roster", "unsubscribe_roster"]
    session_ids: list[UUID]


class AuthenticateMessage(ApiModel):
    """Sets the socket's user, and ends its roster subscriptions."""

    type: Literal["authenticate"]
    token: str | None = Field(description="The bearer token, or null to continue as a guest.")


class AvailabilityMessage(ApiModel):
    type: Literal["availability"] = "availability"
    sessions: list[SessionAvailability]


class AuthenticationMessage(ApiModel):
    """Answers `authenticate`. It is also sent when the socket's token is found revoked."""

    type: Literal["authentication"] = "authentication"
    is_authenticated: bool


class RosterMessage(ApiModel):
    """Sent on subscription, and whenever the rosters of these sessions may have changed."""

    type: Literal["roster"] = "roster"
    sessions: list[RosterCounts]


class RosterDeniedMessage(ApiModel):
    """A roster subscription was refused or has ended."""

    type: Literal["roster_denied"] = "roster_denied"
    session_id: UUID


class NotificationMessage(ApiModel):
    type: Literal["notification"] = "notification"
    notification: PushNotification


IncomingMessage = SubscriptionMessage | RosterSubscriptionMessage | AuthenticateMessage
OutgoingMessage = (
    AvailabilityMessage
    | AuthenticationMessage
    | RosterMessage
    | RosterDeniedMessage
    | NotificationMessage
)


class ClientMessage(RootModel[IncomingMessage]):
    pass


class ServerMessage(RootModel[OutgoingMessage]):
    pass
