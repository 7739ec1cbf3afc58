"""Per-region feed configuration, stored beside the regions so that it survives a re-import."""

import json
import re
import shutil
from pathlib import Path

from pydantic import BaseModel

from pinward.feeds.atomic_write import write_file_atomically
from pinward.feeds.errors import FeedError

FORMAT_VERSION = 1
SOURCE_FILE_NAME = "source.json"
NAME_PATTERN = re.compile(r"[a-z0-9][a-z0-9_-]{0,63}")


class FeedSourceStore[Source: BaseModel]:
    """Named sources of one kind, each in `feeds/<kind>/<region>/<name>/source.json`."""

    def __init__(self, data_directory: Path, kind: str, source_type: type[Source]) -> None:
        self._root = data_directory / "feeds" / kind
        self._source_type = source_type

    def get_directory(self, region_name: str, source_name: str) -> Path:
        """Return the directory for the source's cache and state, which `remove_source` deletes."""
        return self._root / _validate_name(region_name) / _validate_name(source_name)

    def save_source(self, region_name: str, source_name: str, source: Source) -> None:
        document = {"version": FORMAT_VERSION, "source": source.model_dump(mode="json")}
        path = self.get_directory(region_name, source_name) / SOURCE_FILE_NAME
        write_file_atomically(path, json.dumps(document, indent=2).encode())

    def remove_source(self, region_name: str, source_name: str) -> None:
        directory = self.get_directory(region_name, source_name)
        if not (directory / SOURCE_FILE_NAME).exists():
            raise FeedError(f"region {region_name!r} has no source named {source_name!r}")
        shutil.rmtree(directory)

    def load_sources(self, region_name: str) -> dict[str, Source]:
        """Return the region's sources by name, in name order."""
        paths = sorted((self._root / _validate_name(region_name)).glob(f"*/{SOURCE_FILE_NAME}"))
        return {path.parent.name: self._read_source(path) for path in paths}

    def _read_source(self, path: Path) -> Source:
        try:
            document = json.loads(path.read_bytes())
            if document["version"] != FORMAT_VERSION:
                raise FeedError(f"{path}: version must be {FORMAT_VERSION}")
            return self._source_type.model_validate(document["source"])
        except (KeyError, TypeError, ValueError):
            # The cause is dropped because a validation error quotes its input.
            raise FeedError(f"{path} is not a valid source file; add the source again") from None


def _validate_name(name: str) -> str:
    if not NAME_PATTERN.fullmatch(name):
        raise FeedError(f"name must be 1 to 64 lowercase letters, digits, '-' or '_', got {name!r}")
    return name
