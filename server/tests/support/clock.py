from datetime import UTC, datetime, timedelta

# Monday, 10:00 in Rome.
START_TIME = datetime(2027, 3, 1, 9, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def format_time(self, **offset):
        """Return the current time plus `offset`, as the API formats it."""
        return (self.now + timedelta(**offset)).isoformat().replace("+00:00", "Z")
