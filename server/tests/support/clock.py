from datetime import UTC, datetime, timedelta

NOW = datetime(2027, 1, 10, 12, 5, tzinfo=UTC)


class FakeClock:
    """A Clock that moves only when a test moves it."""

    def __init__(self):
        self.now = NOW

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


def get_time_ago(**duration):
    return NOW - timedelta(**duration)


def format_time(value):
    """Format a UTC datetime as the API does."""
    return value.isoformat().replace("+00:00", "Z")
