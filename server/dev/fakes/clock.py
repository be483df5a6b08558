from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Follows the system time, or stands at a frozen time, plus an offset."""

    def __init__(self) -> None:
        self.reset_state()

    def reset_state(self) -> None:
        self._offset = timedelta()
        self._frozen_time: datetime | None = None

    def get_time(self) -> datetime:
        return (self._frozen_time or datetime.now(UTC)) + self._offset

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration

    def freeze_time(self, instant: datetime) -> None:
        self._offset = timedelta()
        self._frozen_time = instant.astimezone(UTC)
