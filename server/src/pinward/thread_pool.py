"""A thread pool with a bounded queue.

Routing and the frequent database calls each have one, apart from FastAPI's own pool, so that a
burst or a stall in one delays neither the other nor health checks.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from pinward.errors import ApiError

RETRY_AFTER_SECONDS = 1


class BoundedThreadPool:
    def __init__(self, name: str, thread_count: int, queue_size: int) -> None:
        self._name = name
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix=name)
        self._capacity = asyncio.Semaphore(thread_count + queue_size)

    async def run[*Args, Result](self, function: Callable[[*Args], Result], *args: *Args) -> Result:
        """Call `function` in a thread, or raise at once if the queue is full."""
        if self._capacity.locked():
            message = f"The {self._name} queue is full"
            raise ApiError("service_unavailable", message, RETRY_AFTER_SECONDS)
        async with self._capacity:
            return await asyncio.get_running_loop().run_in_executor(self._executor, function, *args)

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)
