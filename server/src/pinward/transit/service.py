"""Transit routes and departures, as the API requests them."""

import math
from datetime import datetime

from pinward.errors import ApiError
from pinward.regions.region import Region
from pinward.regions.registry import RegionRegistry
from pinward.routing.parsing import build_route_response
from pinward.routing.schemas import RouteRequest, RouteResponse
from pinward.transit.departures import list_departures
from pinward.transit.endpoints import Endpoints
from pinward.transit.legs import ItineraryFormatter
from pinward.transit.planner import ItineraryPlanner
from pinward.transit.schemas import StopDepartures
from pinward.transit.stop_ids import decode_stop_id
from pinward.transit.store import get_transit_store
from pinward.transit.walking.snapping import is_near_street


def plan_transit_route(region: Region, request: RouteRequest, now: datetime) -> RouteResponse:
    store = get_transit_store(region)
    if store is None:
        raise ApiError("no_transit_data", f"Region {region.name!r} has no timetable")
    requested_time = math.ceil((request.depart_at or now).timestamp())
    schedule, search = store.get_schedule(requested_time, now)
    ends = [(point.lat, point.lon) for point in (request.origin, request.destination)]
    endpoints = Endpoints(region, store.load_walk_network(region), *ends)
    if itineraries := ItineraryPlanner(search, endpoints).plan_itineraries(requested_time):
        formatter = ItineraryFormatter(region.name, schedule, endpoints)
        return build_route_response(
            [formatter.format_itinerary(itinerary, requested_time) for itinerary in itineraries]
        )
    if not all(is_near_street(region, point) for point in ends):
        raise ApiError("outside_coverage", "`from` or `to` is too far from a street")
    if not any(feed.is_in_effect(requested_time) for feed in store.timetable.catalog.feeds):
        raise ApiError("no_transit_data", f"No feed of region {region.name!r} covers that date")
    raise ApiError("no_transit_route", "No itinerary in the next 24 hours improves on walking")


def find_departures(regions: RegionRegistry, stop_id: str, now: datetime) -> StopDepartures:
    reference = decode_stop_id(stop_id)
    region = regions.find_region(reference.region_name) if reference else None
    store = get_transit_store(region) if region else None
    if reference and store:
        stop = store.timetable.stop_indices.get((reference.feed_name, reference.gtfs_id))
        if stop is not None:
            time = math.ceil(now.timestamp())
            schedule, _ = store.get_schedule(time, now)
            return list_departures(schedule, stop, time)
    raise ApiError("stop_not_found", "No timetable has a stop with this `stop_id`")
