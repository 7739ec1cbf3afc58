"""Conversion of every exception to an ErrorResponse."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pinward.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5
DATABASE_RETRY_SECONDS = 5
CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    401: "unauthorized",
    404: "not_found",
    413: "payload_too_large",
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    response = JSONResponse(body.model_dump(), STATUS_BY_CODE[error.code])
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.code == "unauthorized":
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def describe_invalid_fields(error: RequestValidationError) -> str:
    """Name each invalid field and its cause, as in `from.lat: Field required`."""
    descriptions = []
    for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        source, *path = detail["loc"]
        # The path of a JSON syntax error is a character offset, not a field.
        has_field = path and detail["type"] != "json_invalid"
        field = ".".join(map(str, path)) if has_field else source
        descriptions.append(f"{field}: {detail['msg']}")
    return "; ".join(descriptions)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(ApiError("invalid_request", describe_invalid_fields(error)))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, "invalid_request")
        body = ErrorResponse(code=code, message=error.detail)
        # The framework reports an undecodable body as 400, and the API documents only 422.
        status = STATUS_BY_CODE[code] if error.status_code == 400 else error.status_code
        return JSONResponse(body.model_dump(), status, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("PostgreSQL is unavailable: %s", type(error).__name__)
        return build_error_response(
            ApiError("service_unavailable", "The database is unavailable", DATABASE_RETRY_SECONDS)
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ApiError("internal_error", "Unexpected server error"))
