"""Transit itineraries and departures from GTFS and GTFS-Realtime."""
