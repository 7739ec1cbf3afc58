"""The `pinward` command as a child process."""

import os
import subprocess
import sysconfig
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO

import httpx

from pinward.settings import ENVIRONMENT_PREFIX, Settings

PINWARD_COMMAND = Path(sysconfig.get_path("scripts"), "pinward")
STARTUP_TIMEOUT_SECONDS = 180
SHUTDOWN_TIMEOUT_SECONDS = 10


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment in which `pinward` reads the same `settings`."""
    environment = dict(os.environ)
    for name, value in settings.model_dump(exclude_unset=True, exclude={"smtp_password"}).items():
        variable = Settings.model_fields[name].validation_alias or ENVIRONMENT_PREFIX + name.upper()
        environment[str(variable)] = str(value)
    return environment


@contextmanager
def run_pinward(
    settings: Settings, *arguments: str, output: BinaryIO | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run a command for the duration of the block."""
    process = subprocess.Popen(
        [PINWARD_COMMAND, *arguments], env=build_environment(settings), stdout=output, stderr=output
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def wait_until_healthy(client: httpx.Client, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            client.get("/health").raise_for_status()
            return
        time.sleep(0.1)
    raise RuntimeError(f"The server at {client.base_url} did not start")
