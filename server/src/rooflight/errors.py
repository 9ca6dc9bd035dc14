"""The exceptions that become HTTP responses, and the body of every error response."""

import math
from enum import StrEnum
from typing import ClassVar

from rooflight.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    PRO_REQUIRED = "proRequired"
    NOT_FOUND = "notFound"
    DEVICE_EXISTS = "deviceExists"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    RATE_LIMITED = "rateLimited"
    COOLDOWN = "cooldown"
    TOO_MANY_TICKETS = "tooManyTickets"
    SOURCE_UNAVAILABLE = "sourceUnavailable"
    STORE_UNAVAILABLE = "storeUnavailable"
    NOT_CONFIGURED = "notConfigured"
    SERVICE_UNAVAILABLE = "serviceUnavailable"
    INTERNAL_ERROR = "internalError"


class ErrorResponse(Schema):
    """`code` is for the app to act on. `message` is for developers and is never shown to users."""

    code: ErrorCode
    message: str


class RooflightError(Exception):
    """An error with an HTTP response. `message` is logged, so it must hold no user input."""

    status_code: ClassVar[int] = 500
    code: ClassVar[ErrorCode] = ErrorCode.INTERNAL_ERROR

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message
        self.headers: dict[str, str] = {}


class InvalidRequestError(RooflightError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST


class UnauthorizedError(RooflightError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED

    def __init__(self, message: str = "X-Device-Id and the bearer secret match no device") -> None:
        super().__init__(message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(RooflightError):
    status_code = 403
    code = ErrorCode.FORBIDDEN


class NotFoundError(RooflightError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class PayloadTooLargeError(RooflightError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class RateLimitedError(RooflightError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED

    def __init__(self, message: str, retry_after_seconds: float) -> None:
        super().__init__(message)
        self.headers["Retry-After"] = str(max(1, math.ceil(retry_after_seconds)))


class ServiceUnavailableError(RooflightError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE


class NotConfiguredError(ServiceUnavailableError):
    """The feature's optional settings group is absent."""

    code = ErrorCode.NOT_CONFIGURED
