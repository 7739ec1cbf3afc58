"""Reverse geocoding from OpenStreetMap addresses and streets."""
