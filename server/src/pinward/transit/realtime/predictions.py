"""Turns one TripUpdate message into a delay and a state for each stop of its run."""

from collections.abc import Iterator

import numpy as np
from google.transit.gtfs_realtime_pb2 import TripDescriptor, TripUpdate

from pinward.transit.arrays import Records
from pinward.transit.realtime.snapshot import MAX_DELAY_SECONDS, STOP_UPDATE_TYPE, StopState
from pinward.transit.timetable import Timetable

REMOVED_TRIP_STATES = {
    TripDescriptor.CANCELED: StopState.CANCELLED,
    TripDescriptor.DELETED: StopState.HIDDEN,
}


def predict_stops(timetable: Timetable, trip: int, start: int, update: TripUpdate) -> Records:
    """Return STOP_UPDATE_TYPE records for the run of `trip` that starts at Unix time `start`."""
    stop_times = timetable.get_stop_times(trip)
    stops = np.zeros(len(stop_times), STOP_UPDATE_TYPE)
    if update.trip.schedule_relationship in REMOVED_TRIP_STATES:
        stops["state"] = REMOVED_TRIP_STATES[update.trip.schedule_relationship]
        return stops
    if update.HasField("delay") and abs(update.delay) <= MAX_DELAY_SECONDS:
        stops[:] = update.delay, update.delay, StopState.PREDICTED
    arrivals, departures = stop_times["arrival"].tolist(), stop_times["departure"].tolist()
    skipped_positions = []
    # A prediction holds for all later stops, until the next update replaces it.
    for position, stop_update in _match_stops(timetable, stop_times, update):
        if stop_update.schedule_relationship == stop_update.SKIPPED:
            skipped_positions.append(position)
        elif stop_update.schedule_relationship == stop_update.NO_DATA:
            stops[position:] = 0, 0, StopState.NO_DATA
        elif delays := [
            *_read_delay(stop_update.arrival, start + arrivals[position]),
            *_read_delay(stop_update.departure, start + departures[position]),
        ]:
            stops[position:] = delays[-1], delays[-1], StopState.PREDICTED
            stops["arrival_delay"][position] = delays[0]
    _keep_times_in_order(stops, stop_times)
    stops["state"][skipped_positions] = StopState.CANCELLED
    return stops


def _match_stops(
    timetable: Timetable, stop_times: Records, update: TripUpdate
) -> list[tuple[int, TripUpdate.StopTimeUpdate]]:
    """Pair each stop update with its position in the trip, by stop_sequence or else by stop_id."""
    stop_ids = [timetable.catalog.stops[stop].id for stop in stop_times["stop"].tolist()]
    sequences = stop_times["sequence"].tolist()
    matches = {}
    position = -1
    for stop_update in update.stop_time_update:
        if stop_update.HasField("stop_sequence") and stop_update.stop_sequence in sequences:
            position = sequences.index(stop_update.stop_sequence)
        elif stop_update.stop_id in stop_ids[position + 1 :]:
            position = stop_ids.index(stop_update.stop_id, position + 1)
        else:
            continue
        matches[position] = stop_update
    return sorted(matches.items())


def _read_delay(event: TripUpdate.StopTimeEvent, scheduled_time: int) -> Iterator[int]:
    """Yield the event's delay if it has a plausible one. `time` takes precedence over `delay`."""
    delay = event.time - scheduled_time if event.time else event.delay
    if (event.time or event.HasField("delay")) and abs(delay) <= MAX_DELAY_SECONDS:
        yield delay


def _keep_times_in_order(stops: Records, stop_times: Records) -> None:
    """Adjust the delays so that no time precedes the one before it, as the search requires."""
    scheduled = np.column_stack([stop_times["arrival"], stop_times["departure"]])
    delays = np.column_stack([stops["arrival_delay"], stops["departure_delay"]])
    times = (scheduled + delays).ravel()
    # A vehicle that runs early has also left the stops before its first prediction.
    first_prediction = 2 * np.argmax(stops["state"] == StopState.PREDICTED)
    times[:first_prediction] = times[:first_prediction].clip(max=times[first_prediction])
    delays = np.maximum.accumulate(times).reshape(-1, 2) - scheduled
    stops["arrival_delay"], stops["departure_delay"] = delays.T
