"""Writes GTFS archives for the sample region and for tests."""

import csv
import io
import zipfile
from collections.abc import Mapping, Sequence
from pathlib import Path

type Rows = Sequence[Mapping[str, object]]


def write_gtfs_archive(path: Path, tables: Mapping[str, Rows | str | bytes]) -> Path:
    """Write each table, given as rows or as its literal content, under its file name."""
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, table in tables.items():
            archive.writestr(name, table if isinstance(table, str | bytes) else format_rows(table))
    return path


def format_rows(rows: Rows) -> str:
    text = io.StringIO()
    writer = csv.DictWriter(text, dict.fromkeys(column for row in rows for column in row))
    writer.writeheader()
    writer.writerows(rows)
    return text.getvalue()


def format_gtfs_time(seconds: int) -> str:
    return f"{seconds // 3600:02}:{seconds // 60 % 60:02}:{seconds % 60:02}"
