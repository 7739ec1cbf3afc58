"""Exceptions, and the one error body that the API returns."""

from typing import Any, Literal

from pydantic import ValidationError

from pinward.schemas import ApiModel

type ErrorCode = Literal[
    "invalid_request",
    "outside_coverage",
    "no_route",
    "no_transit_route",
    "no_transit_data",
    "stop_not_found",
    "not_found",
    "unauthorized",
    "invalid_code",
    "already_linked",
    "pin_limit_exceeded",
    "payload_too_large",
    "rate_limited",
    "service_unavailable",
    "internal_error",
]

STATUS_BY_CODE: dict[ErrorCode, int] = {
    "invalid_request": 422,
    "outside_coverage": 404,
    "no_route": 404,
    "no_transit_route": 404,
    "no_transit_data": 404,
    "stop_not_found": 404,
    "not_found": 404,
    "unauthorized": 401,
    "invalid_code": 404,
    "already_linked": 409,
    "pin_limit_exceeded": 409,
    "payload_too_large": 413,
    "rate_limited": 429,
    "service_unavailable": 503,
    "internal_error": 500,
}


class ErrorResponse(ApiModel):
    """Clients branch on `code`. `message` is for developers."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    """A failure that the API reports as an ErrorResponse."""

    def __init__(
        self, code: ErrorCode, message: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds


class DataImportError(Exception):
    """Invalid operator input. The message names the file or option and the cause."""


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entries of a route that can fail with `codes`."""
    codes_by_status: dict[int, list[str]] = {}
    for code in codes:
        codes_by_status.setdefault(STATUS_BY_CODE[code], []).append(code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in codes_by_status.items()
    }


def describe_validation_error(error: ValidationError) -> str:
    """Return 'field: cause' for each failure, without the input values."""
    return "; ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors())
