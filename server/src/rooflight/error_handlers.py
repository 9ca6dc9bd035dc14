"""Maps each kind of exception to an `ErrorResponse`."""

from collections.abc import Mapping

import redis.exceptions
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from rooflight.errors import ErrorCode, ErrorResponse, RooflightError

logger = structlog.get_logger(__name__)

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}
MAX_REPORTED_VALIDATION_ERRORS = 5


def create_error_response(
    status_code: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RooflightError)
    async def handle_application_error(_: Request, error: RooflightError) -> JSONResponse:
        if error.status_code >= 500:
            logger.warning("request.unavailable", code=error.code.value, reason=error.message)
        return create_error_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return create_error_response(422, ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    @app.exception_handler(redis.exceptions.RedisError)
    async def handle_storage_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("request.storage_unavailable", exc_info=error)
        return create_error_response(
            503, ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL or Redis is unavailable"
        )
