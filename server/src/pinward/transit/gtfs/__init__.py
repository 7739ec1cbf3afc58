"""Reading and validation of GTFS Schedule archives."""
