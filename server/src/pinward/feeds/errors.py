"""The error that feed configuration, downloads and readers raise."""

from pydantic import ValidationError

from pinward.errors import DataImportError


class FeedError(DataImportError):
    """A feed cannot be configured, downloaded or read. The message holds no credentials."""


def describe_validation_error(error: ValidationError) -> str:
    """Return the first failure as 'field.path: reason', without the input value."""
    failure = error.errors(include_input=False, include_url=False)[0]
    path = ".".join(str(part) for part in failure["loc"])
    return f"{path}: {failure['msg']}" if path else failure["msg"]
