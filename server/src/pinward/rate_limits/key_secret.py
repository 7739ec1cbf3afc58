"""The secret that keys the hashes of client addresses.

An unkeyed hash of an IPv4 address can be reversed by hashing all 2**32 addresses.
"""

import secrets
from pathlib import Path

from pinward.files import lock_directory, write_file_atomically

SECRET_FILE_NAME = "rate-limit.secret"
SECRET_BYTES = 32


def load_key_secret(data_directory: Path) -> bytes:
    """Return the secret of `data_directory`. The first process that needs it creates it."""
    path = data_directory / SECRET_FILE_NAME
    with lock_directory(data_directory):
        if not path.exists():
            write_file_atomically(path, secrets.token_bytes(SECRET_BYTES))
        return path.read_bytes()
