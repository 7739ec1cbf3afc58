"""Compilation of GTFS feeds into a timetable."""
