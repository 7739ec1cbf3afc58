"""A region's feed configuration, stored outside its versions so that it survives a re-import."""

import json
import re
import shutil
from contextlib import AbstractContextManager
from pathlib import Path

from pydantic import BaseModel

from pinward.feeds.errors import FeedError
from pinward.files import lock_directory, write_file_atomically
from pinward.regions.region import Region

FORMAT_VERSION = 1
SOURCE_FILE_NAME = "source.json"
NAME_PATTERN = re.compile(r"[a-z0-9][a-z0-9_-]{0,63}")


class FeedSourceStore[Source: BaseModel]:
    """Named sources of one kind, each in `regions/<region>/feeds/<kind>/<name>/source.json`."""

    def __init__(self, region: Region, kind: str, source_type: type[Source]) -> None:
        self._root = region.state_directory / "feeds" / kind
        self._source_type = source_type

    def get_directory(self, name: str) -> Path:
        """Return the directory for the source's cache and state, which `remove_source` deletes."""
        if not NAME_PATTERN.fullmatch(name):
            raise FeedError(
                f"a source name must be 1 to 64 lowercase letters, digits, '-' or '_', got {name!r}"
            )
        return self._root / name

    def list_names(self) -> list[str]:
        return sorted(path.parent.name for path in self._root.glob(f"*/{SOURCE_FILE_NAME}"))

    def lock_source(self, name: str, *, is_blocking: bool = True) -> AbstractContextManager[None]:
        """Keep a poll from overlapping another poll or the source's removal."""
        return lock_directory(self.get_directory(name), is_blocking=is_blocking)

    def check_unused_name(self, name: str) -> None:
        if name in self.list_names():
            raise FeedError(f"the region already has a source named {name!r}")

    def save_source(self, name: str, source: Source) -> None:
        document = {"version": FORMAT_VERSION, "source": source.model_dump(mode="json")}
        path = self.get_directory(name) / SOURCE_FILE_NAME
        write_file_atomically(path, json.dumps(document, indent=2).encode())

    def load_source(self, name: str) -> Source:
        path = self.get_directory(name) / SOURCE_FILE_NAME
        try:
            document = json.loads(path.read_bytes())
            if document["version"] != FORMAT_VERSION:
                raise FeedError(f"{path}: version must be {FORMAT_VERSION}")
            return self._source_type.model_validate(document["source"])
        except (FileNotFoundError, KeyError, TypeError, ValueError):
            # The cause is dropped because a validation error quotes its input.
            raise FeedError(f"{path} is missing or invalid; add the source again") from None

    def remove_source(self, name: str) -> None:
        if name not in self.list_names():
            raise FeedError(f"the region has no source named {name!r}")
        shutil.rmtree(self.get_directory(name))
