"""Extraction of the tables of a GTFS zip archive."""

import shutil
import zipfile
import zlib
from pathlib import Path, PureWindowsPath

from pinward.transit.gtfs.errors import GtfsError

MAX_EXTRACTED_BYTES = 8 * 1024**3
TABLE_NAMES = frozenset(
    {
        "agency.txt",
        "calendar.txt",
        "calendar_dates.txt",
        "frequencies.txt",
        "routes.txt",
        "shapes.txt",
        "stop_times.txt",
        "stops.txt",
        "transfers.txt",
        "trips.txt",
    }
)


def extract_tables(archive_path: Path, output_directory: Path) -> None:
    """Write the tables in TABLE_NAMES to `output_directory`, under lowercase names."""
    try:
        with zipfile.ZipFile(archive_path) as archive:
            members = _find_tables(archive)
            if sum(member.file_size for member in members.values()) > MAX_EXTRACTED_BYTES:
                raise GtfsError(f"the tables exceed the limit of {MAX_EXTRACTED_BYTES} bytes")
            for name, member in members.items():
                with archive.open(member) as source, (output_directory / name).open("wb") as target:
                    shutil.copyfileobj(source, target)
    # zipfile raises RuntimeError for encryption and for an unsupported compression method.
    except (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, OSError) as error:
        raise GtfsError(f"cannot extract the zip archive: {error}") from error


def _find_tables(archive: zipfile.ZipFile) -> dict[str, zipfile.ZipInfo]:
    """Return the tables in the one directory of `archive` that holds stop_times.txt."""
    # PureWindowsPath splits on both kinds of slash.
    members = {PureWindowsPath(member.filename.lower()): member for member in archive.infolist()}
    directories = [path.parent for path in members if path.name == "stop_times.txt"]
    if len(directories) != 1:
        raise GtfsError(f"the archive must hold one stop_times.txt, found {len(directories)}")
    return {
        path.name: member
        for path, member in members.items()
        if path.parent == directories[0] and path.name in TABLE_NAMES
    }
