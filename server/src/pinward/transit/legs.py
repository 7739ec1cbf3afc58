"""Conversion of itineraries to API route options."""

from datetime import datetime
from functools import cache
from itertools import pairwise
from typing import Any

import numpy as np

from pinward.geometry import Points, encode_polyline, measure_path
from pinward.routing.schemas import IntermediateStop, RouteOption, TransitLeg
from pinward.schemas import Point
from pinward.transit.endpoints import Endpoints
from pinward.transit.planner import Itinerary
from pinward.transit.realtime.snapshot import StopState
from pinward.transit.schedule import ARRIVAL, Schedule
from pinward.transit.search.interface import Ride
from pinward.transit.service_days import convert_to_local_time
from pinward.transit.stop_ids import StopReference, encode_stop_id
from pinward.transit.walking.tree import Walk

MIN_WALK_METERS = 2
"""Positions on a street are rounded, so a walk from a point to itself can measure 1 m."""
WALK_FIELDS: dict[str, object] = {
    "mode": "walk",
    "line_name": "",
    "intermediate_stops": [],
    **dict.fromkeys(["headsign", "color", "text_color", "agency_name", "delay_seconds"]),
}

type LegEnds = tuple[int | None, int | None]
"""Stop indices. None stands for the request's origin or destination."""
type LegWithPath = tuple[TransitLeg, Points]


class ItineraryFormatter:
    def __init__(self, region_name: str, schedule: Schedule, endpoints: Endpoints) -> None:
        self._region_name = region_name
        self._schedule = schedule
        self._timetable = schedule.timetable
        self._stops = schedule.timetable.catalog.stops
        # Itineraries often share their first or last stop.
        self._trace_access = cache(endpoints.access.trace_walk)
        self._trace_egress = cache(endpoints.egress.trace_walk)

    def format_itinerary(self, itinerary: Itinerary, requested_time: int) -> RouteOption:
        first, last = itinerary.rides[0], itinerary.rides[-1]
        access = self._trace_access(first.from_stop)
        egress = self._trace_egress(last.to_stop).reverse_direction()
        parts = [
            self._format_walk((None, first.from_stop), itinerary.departure_time, access),
            self._format_ride(first),
        ]
        for previous, ride in pairwise(itinerary.rides):
            if previous.to_stop != ride.from_stop:
                ends = (previous.to_stop, ride.from_stop)
                walk = self._get_transfer_walk(*ends)
                parts.append(self._format_walk(ends, previous.arrival_time, walk))
            parts.append(self._format_ride(ride))
        parts.append(self._format_walk((last.to_stop, None), last.arrival_time, egress))
        return RouteOption(
            eta_seconds=itinerary.arrival_time - requested_time,
            distance_meters=sum(leg.distance_meters for leg, _ in parts),
            geometry=encode_polyline(np.concatenate([path for _, path in parts])),
            steps=[],
            legs=[
                leg
                for leg, _ in parts
                if leg.mode != "walk" or leg.distance_meters >= MIN_WALK_METERS
            ],
        )

    def _get_transfer_walk(self, from_stop: int, to_stop: int) -> Walk:
        transfers = self._timetable.transfers
        outgoing = transfers[transfers["from_stop"] == from_stop]
        (transfer,) = outgoing[outgoing["to_stop"] == to_stop]
        path = self._timetable.points[transfer["first_point"] : transfer["last_point"] + 1]
        return Walk(int(transfer["walk_seconds"]), path)

    def _format_walk(self, ends: LegEnds, departure_time: int, walk: Walk) -> LegWithPath:
        times = (departure_time, departure_time + walk.seconds)
        return self._build_leg(ends, times, walk.path, WALK_FIELDS)

    def _format_ride(self, ride: Ride) -> LegWithPath:
        timetable, route = self._timetable, self._schedule.routes[ride.route]
        run = route.runs[ride.run]
        line = timetable.get_line(run["trip"])
        stop_times = timetable.get_stop_times(run["trip"])
        boarding, alighting = stop_times[ride.board_position], stop_times[ride.alight_position]
        state, delay = self._schedule.get_stop_update(run, ride.board_position)
        between = slice(ride.board_position + 1, ride.alight_position)
        stops, arrivals = route.stops[between], route.times[ride.run, between, ARRIVAL]
        fields = {
            "mode": line.mode,
            "line_name": line.name,
            "headsign": timetable.catalog.headsigns[boarding["headsign"]],
            "color": line.color,
            "text_color": line.text_color,
            "agency_name": line.agency_name,
            "delay_seconds": delay if state is StopState.PREDICTED else None,
            "intermediate_stops": [
                self._format_intermediate_stop(stop, self._schedule.start_time + arrival)
                for stop, arrival, is_served in zip(
                    stops.tolist(), arrivals.tolist(), route.is_served[between], strict=True
                )
                if is_served
            ],
        }
        path = timetable.points[boarding["point"] : alighting["point"] + 1]
        times = (ride.departure_time, ride.arrival_time)
        return self._build_leg((ride.from_stop, ride.to_stop), times, path, fields)

    def _build_leg(
        self, ends: LegEnds, times: tuple[int, int], path: Points, mode_fields: dict[str, Any]
    ) -> LegWithPath:
        from_stop, to_stop = ends
        known_stops = [stop for stop in ends if stop is not None]
        leg = TransitLeg(
            from_stop="" if from_stop is None else self._stops[from_stop].name,
            from_stop_id=None if from_stop is None else self._encode_stop_id(from_stop),
            to_stop="" if to_stop is None else self._stops[to_stop].name,
            to_stop_id=None if to_stop is None else self._encode_stop_id(to_stop),
            depart_at=self._localize_time(times[0], known_stops[0]),
            arrive_at=self._localize_time(times[1], known_stops[-1]),
            time_zone=self._stops[known_stops[0]].time_zone,
            distance_meters=round(measure_path(path)),
            geometry=encode_polyline(path),
            **mode_fields,
        )
        return leg, path

    def _format_intermediate_stop(self, index: int, arrival_time: int) -> IntermediateStop:
        stop = self._stops[index]
        return IntermediateStop(
            id=self._encode_stop_id(index),
            name=stop.name,
            point=Point(lat=stop.lat, lon=stop.lon),
            arrive_at=self._localize_time(arrival_time, index),
        )

    def _localize_time(self, time: int, stop: int) -> datetime:
        return convert_to_local_time(time, self._stops[stop].time_zone)

    def _encode_stop_id(self, index: int) -> str:
        stop = self._stops[index]
        feed_name = self._timetable.catalog.feeds[stop.feed].name
        return encode_stop_id(StopReference(self._region_name, feed_name, stop.id))
