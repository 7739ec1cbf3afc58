"""Execution of Valhalla's command-line tools."""

import os
import subprocess
import sysconfig
from pathlib import Path

from pinward.errors import DataImportError

REPORTED_LINE_COUNT = 5


def run_valhalla_tool(tool: str, config_path: Path, argument: str | Path) -> None:
    # pyvalhalla's launchers must be on PATH, also when the virtual environment is not activated.
    search_path = os.pathsep.join([sysconfig.get_path("scripts"), *os.get_exec_path()])
    result = subprocess.run(
        [tool, "--config", config_path, argument],
        env={**os.environ, "PATH": search_path},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        errors="replace",
        check=False,
    )
    if result.returncode != 0:
        # The launcher appends its own Python traceback to the tool's output.
        tool_output = result.stdout.partition("Traceback (most recent call last)")[0]
        last_lines = tool_output.splitlines()[-REPORTED_LINE_COUNT:]
        raise DataImportError("\n".join([f"{tool} {argument} failed:", *last_lines]))
