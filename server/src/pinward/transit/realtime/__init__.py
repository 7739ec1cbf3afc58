"""GTFS-Realtime trip updates: polling, matching and storage."""
