"""Mutual exclusion between the threads and processes of one host."""

import fcntl
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path


@contextmanager
def lock_directory(directory: Path, *, is_blocking: bool = True) -> Iterator[None]:
    """Hold the lock of `directory`. Unless `is_blocking`, raise BlockingIOError if it is taken."""
    directory.mkdir(parents=True, exist_ok=True)
    with (directory / "lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX | (0 if is_blocking else fcntl.LOCK_NB))
        yield
