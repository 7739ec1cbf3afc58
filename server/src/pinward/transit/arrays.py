"""Flat NumPy arrays, which compiled searches read and all processes of a host share."""

from collections.abc import Iterable
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

type Arrays = dict[str, NDArray[Any]]
type Integers = NDArray[np.int32]
type Records = NDArray[np.void]
"""A NumPy structured array."""


def compute_offsets(counts: NDArray[np.integer]) -> Integers:
    """Return the bounds of consecutive ranges: row i has the items offsets[i] to offsets[i + 1]."""
    return np.cumulative_sum(counts, dtype=np.int32, include_initial=True)


def save_arrays(arrays: Arrays, directory: Path) -> None:
    for name, array in arrays.items():
        np.save(directory / f"{name}.npy", array, allow_pickle=False)


def load_arrays(names: Iterable[str], directory: Path) -> Arrays:
    """Return read-only memory maps."""
    # asarray drops the np.memmap subclass, which makes every slice several times slower.
    return {name: np.asarray(np.load(directory / f"{name}.npy", mmap_mode="r")) for name in names}
