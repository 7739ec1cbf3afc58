"""Imported map regions: building, storing and finding them."""
