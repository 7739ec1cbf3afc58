"""The error that feed configuration, downloads and readers raise."""

from pinward.errors import DataImportError


class FeedError(DataImportError):
    """A feed cannot be configured, downloaded or read. The message holds no credentials."""
