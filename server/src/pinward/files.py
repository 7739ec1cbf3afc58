"""Safe access to the files that the threads and processes of one host share."""

import fcntl
import os
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path


def write_file_atomically(path: Path, content: bytes) -> None:
    """Replace `path`, so that neither a reader nor a power failure finds it half written.

    Missing parents are created. The file mode is 0600.
    """
    path.parent.mkdir(parents=True, exist_ok=True)
    with tempfile.NamedTemporaryFile(dir=path.parent, delete_on_close=False) as temporary_file:
        temporary_file.write(content)
        temporary_file.flush()
        os.fsync(temporary_file)
        Path(temporary_file.name).replace(path)


def flush_directory(directory: Path) -> None:
    """Write all files under `directory` to disk."""
    for path in directory.rglob("*"):
        if path.is_file():
            with path.open("rb") as file:
                os.fsync(file)


@contextmanager
def lock_directory(directory: Path, *, is_blocking: bool = True) -> Iterator[None]:
    """Hold the lock of `directory`. Unless `is_blocking`, raise BlockingIOError if it is taken."""
    directory.mkdir(parents=True, exist_ok=True)
    with (directory / "lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX | (0 if is_blocking else fcntl.LOCK_NB))
        yield
