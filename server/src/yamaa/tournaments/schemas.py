from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from yamaa.catalog.schemas import MAX_CAPACITY, MAX_PRICE_FILS, TournamentOffer
from yamaa.core.schemas import ApiModel
from yamaa.core.text import Name

MIN_TEAM_SIZE = 2
MAX_TEAM_SIZE = 30
MAX_TEAM_COUNT = 256


class TournamentTerms(ApiModel):
    team_min: int = Field(ge=MIN_TEAM_SIZE, le=MAX_TEAM_SIZE, description="Counts the captain.")
    team_max: int = Field(ge=MIN_TEAM_SIZE, le=MAX_TEAM_SIZE)
    max_teams: int = Field(ge=1, le=MAX_TEAM_COUNT)
    max_supporters: int | None = Field(
        ge=1, le=MAX_CAPACITY, description="Null lets supporters take all of `capacity`."
    )
    team_fee_fils: int = Field(ge=0, le=MAX_PRICE_FILS, description="For the whole team.")
    player_fee_fils: int = Field(ge=0, le=MAX_PRICE_FILS)
    supporter_fee_fils: int = Field(ge=0, le=MAX_PRICE_FILS)
    is_team_open: bool
    is_player_open: bool
    is_supporter_open: bool

    @field_validator("team_max")
    @classmethod
    def validate_team_max(cls, team_max: int, info: ValidationInfo) -> int:
        if team_max < info.data.get("team_min", MIN_TEAM_SIZE):
            raise ValueError("teamMax must be at least teamMin")
        return team_max


class TeamCounts(ApiModel):
    confirmed_teams: int
    checked_in_teams: int


class StaffTournament(TournamentTerms, TournamentOffer, TeamCounts):
    registered_teams: int = Field(description="Held and confirmed; the minimum `maxTeams`.")
    supporter_count: int = Field(description="Held and confirmed; the minimum `maxSupporters`.")


class MemberInput(ApiModel):
    name: Name
    phone: str = Field(max_length=64, description="As typed.")


class TeamInput(ApiModel):
    name: Name
    members: list[MemberInput] = Field(max_length=MAX_TEAM_SIZE, description="Without the captain.")


class MemberLabel(ApiModel):
    id: UUID
    name: str
    is_captain: bool = Field(validation_alias="is_booker")


class TeamMember(MemberLabel):
    is_caller: bool = False
    phone: str | None = Field(
        default=None, description="The caller's own number, or one that the caller entered."
    )


class TeamResponse(ApiModel):
    name: str
    members: list[TeamMember] = Field(description="The captain is first.")
    team_min: int
    team_max: int
    missing_member_count: int = Field(description="Above 0 if the team is under `teamMin`.")
    is_captain: bool = Field(description="Whether the caller is the captain.")
    can_edit: bool = Field(description="Whether the caller can add, replace and remove members.")
    can_leave: bool
