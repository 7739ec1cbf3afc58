"""The traffic files of one region version, shared by the worker and the API processes.

Edge ids change with every import, so all files that hold them live in the version's directory.
The snapshot file exists only while it describes the contents of Valhalla's traffic archive.
"""

import io
from functools import lru_cache
from pathlib import Path

import numpy as np

from pinward.files import lock_directory, write_file_atomically
from pinward.regions.region import Region
from pinward.traffic.archive import write_archive
from pinward.traffic.observations import OBSERVATION_TYPE, Observations
from pinward.traffic.snapshot import TrafficSnapshot, build_snapshot
from pinward.traffic.sources import open_source_store

# The suffix is the version of every file format in the directory.
DIRECTORY_NAME = "traffic-v1"
EMPTY_SNAPSHOT = build_snapshot(np.empty(0, OBSERVATION_TYPE), now=0)


class TrafficState:
    def __init__(self, region: Region) -> None:
        self._region = region
        self._directory = region.directory / DIRECTORY_NAME
        self._snapshot_path = self._directory / "snapshot.npz"

    def get_source_directory(self, source_name: str) -> Path:
        return self._directory / "sources" / source_name

    def load_snapshot(self, now: float) -> TrafficSnapshot:
        """Return what the archive holds, after rewriting it if it is out of date at `now`.

        Valhalla never expires a speed. Every drive request calls this first, so that stale
        data stops affecting routes even when no worker is running.
        """
        if not self._directory.exists():
            return EMPTY_SNAPSHOT
        if snapshot := self._read_valid_snapshot(now):
            return snapshot
        with lock_directory(self._directory):
            return self._read_valid_snapshot(now) or self._write_snapshot(now)

    def save_observations(self, source_name: str, observations: Observations) -> None:
        write_file_atomically(self._get_observations_path(source_name), observations.tobytes())

    def apply_observations(self, now: float) -> None:
        """Rewrite the archive from the saved observations of the region's sources."""
        with lock_directory(self._directory):
            self._write_snapshot(now)

    def _get_observations_path(self, source_name: str) -> Path:
        return self.get_source_directory(source_name) / "observations.bin"

    def _read_valid_snapshot(self, now: float) -> TrafficSnapshot | None:
        try:
            status = self._snapshot_path.stat()
            snapshot = _read_snapshot(self._snapshot_path, (status.st_ino, status.st_mtime_ns))
        except FileNotFoundError:
            return None
        return snapshot if now < snapshot.valid_until else None

    def _write_snapshot(self, now: float) -> TrafficSnapshot:
        paths = map(self._get_observations_path, open_source_store(self._region).list_names())
        content = b"".join(path.read_bytes() for path in paths if path.exists())
        snapshot = build_snapshot(np.frombuffer(content, OBSERVATION_TYPE), now)
        serialized = io.BytesIO()
        np.savez(serialized, **vars(snapshot))
        self._snapshot_path.unlink(missing_ok=True)
        write_archive(self._region.traffic_archive_path, snapshot.edge_ids, snapshot.speeds_kph)
        write_file_atomically(self._snapshot_path, serialized.getvalue())
        return snapshot


@lru_cache(maxsize=16)
def _read_snapshot(path: Path, _file_version: tuple[int, int]) -> TrafficSnapshot:
    with np.load(path) as arrays:
        return TrafficSnapshot(
            edge_ids=arrays["edge_ids"],
            speeds_kph=arrays["speeds_kph"],
            measured_at=arrays["measured_at"],
            valid_until=float(arrays["valid_until"]),
        )
