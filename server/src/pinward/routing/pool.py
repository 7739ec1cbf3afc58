"""A bounded thread pool for route computation.

It is separate from the pool that runs database routes, so a burst of slow routes delays neither
sync nor health checks.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from pinward.errors import ApiError

RETRY_AFTER_SECONDS = 1


class RoutingPool:
    def __init__(self, thread_count: int, queue_size: int) -> None:
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="routing")
        self._capacity = asyncio.Semaphore(thread_count + queue_size)

    async def run[*Args, Result](self, function: Callable[[*Args], Result], *args: *Args) -> Result:
        """Call `function` in a routing thread, or raise at once if the queue is full."""
        if self._capacity.locked():
            raise ApiError("service_unavailable", "The routing queue is full", RETRY_AFTER_SECONDS)
        async with self._capacity:
            return await asyncio.get_running_loop().run_in_executor(self._executor, function, *args)

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)
