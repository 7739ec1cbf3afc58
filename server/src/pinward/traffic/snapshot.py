"""The speed of each edge at one moment, combined from the observations of all sources."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from pinward.traffic.observations import Observations
from pinward.traffic.records import CLOSED_SPEED_KPH, MIN_OPEN_SPEED_KPH


@dataclass(frozen=True, slots=True)
class EdgeSpeed:
    speed_kph: float
    measured_at: float


@dataclass(frozen=True)
class TrafficSnapshot:
    """Parallel arrays, sorted by edge id."""

    edge_ids: NDArray[np.int64]
    speeds_kph: NDArray[np.float64]
    measured_at: NDArray[np.float64]
    valid_until: float
    """The next time at which an observation starts or ends."""

    def find_speeds(self, edge_ids: Sequence[int]) -> dict[int, EdgeSpeed]:
        """Return the speeds of those `edge_ids` that have one."""
        indexes = np.searchsorted(self.edge_ids, edge_ids).tolist()
        return {
            edge_id: EdgeSpeed(float(self.speeds_kph[index]), float(self.measured_at[index]))
            for edge_id, index in zip(edge_ids, indexes, strict=True)
            if index < len(self.edge_ids) and self.edge_ids[index] == edge_id
        }


def build_snapshot(observations: Observations, now: float) -> TrafficSnapshot:
    active = observations[(observations["starts_at"] <= now) & (now < observations["ends_at"])]
    edge_ids, edge_indexes = np.unique(active["edge_id"], return_inverse=True)
    measured_at = np.full(len(edge_ids), math.inf)
    np.minimum.at(measured_at, edge_indexes, active["measured_at"])
    change_times = np.concatenate([observations["starts_at"], observations["ends_at"]])
    return TrafficSnapshot(
        edge_ids=edge_ids,
        speeds_kph=_combine_speeds(active, edge_indexes, len(edge_ids)),
        measured_at=measured_at,
        valid_until=float(change_times[change_times > now].min(initial=math.inf)),
    )


def _combine_speeds(
    observations: Observations, edge_indexes: NDArray[np.intp], edge_count: int
) -> NDArray[np.float64]:
    """Average each edge's travel time by covered length; the uncovered rest flows freely.

    A closure overrides every speed. No speed exceeds free flow, so no route relies on speeding.
    """
    free_flow_kph = np.zeros(edge_count)
    free_flow_kph[edge_indexes] = observations["free_flow_kph"]
    observed_kph = np.maximum(observations["speed_kph"], MIN_OPEN_SPEED_KPH)
    delay_ratios = np.maximum(observations["free_flow_kph"] / observed_kph - 1, 0)
    total_coverage = np.bincount(edge_indexes, observations["coverage"])
    total_delay = np.bincount(edge_indexes, observations["coverage"] * delay_ratios)
    speeds_kph: NDArray[np.float64] = np.maximum(
        free_flow_kph / (1 + total_delay / np.maximum(total_coverage, 1)), MIN_OPEN_SPEED_KPH
    )
    speeds_kph[edge_indexes[observations["speed_kph"] == CLOSED_SPEED_KPH]] = CLOSED_SPEED_KPH
    return speeds_kph
