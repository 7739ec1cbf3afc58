"""The error for a GTFS feed that cannot be imported."""

from pinward.errors import DataImportError


class GtfsError(DataImportError):
    """The message names the file, the row and the cause."""
