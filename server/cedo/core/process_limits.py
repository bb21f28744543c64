"""Limits on frequent actions, counted in the memory of each process to cost no round trip."""

from collections import Counter
from collections.abc import Hashable
from datetime import timedelta

from cedo.core.clock import get_now
from cedo.core.errors import TooManyRequestsError

WINDOW_SECONDS = 60


class PerMinuteLimit:
    """Counts each subject's hits in the current minute of the clock."""

    def __init__(self, name: str) -> None:
        self.name = name
        self._window_index = 0
        self._hit_counts: Counter[Hashable] = Counter()

    def consume_hit(self, subject: Hashable, max_count: int) -> None:
        window_index, elapsed_seconds = divmod(int(get_now().timestamp()), WINDOW_SECONDS)
        if window_index != self._window_index:
            self._window_index = window_index
            self._hit_counts.clear()

        self._hit_counts[subject] += 1
        if self._hit_counts[subject] > max_count:
            raise TooManyRequestsError(
                f"{self.name} allows {max_count} in a minute",
                retry_after=timedelta(seconds=WINDOW_SECONDS - elapsed_seconds),
            )
