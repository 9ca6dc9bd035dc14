"""Structured logging that keeps secrets, tokens, plates and license numbers out of the output.

A plate cannot be recognized by a pattern. So the two kinds of text that may quote user input are
omitted altogether: exception messages, and the arguments of libraries' log messages.
"""

import logging
import sys
import time
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

from rooflight.errors import RooflightError

# These report process start, shutdown and broker connections, so their arguments are kept.
LIFECYCLE_LOGGERS = (
    "uvicorn.error",
    "celery.apps.worker",
    "celery.beat",
    "celery.worker.consumer.connection",
    "celery.worker.consumer.consumer",
)
APPLICATION_LOGGER = "rooflight"
ERROR_CODE_ATTRIBUTES = ("errno", "sqlstate", "status")


def get_elapsed_milliseconds(start_time: float) -> float:
    """Return the time since `start_time`, a value of `time.perf_counter()`."""
    return round((time.perf_counter() - start_time) * 1000, 1)


def describe_exception(error: BaseException) -> str:
    """Return the exception's type and error codes, and its message only for a `RooflightError`."""
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, RooflightError):
        return f"{type_name}: {error.message}"
    codes = {name: getattr(error, name, None) for name in ERROR_CODE_ATTRIBUTES}
    return " ".join([type_name, *(f"{name}={code}" for name, code in codes.items() if code)])


def format_exception(exc_info: ExcInfo) -> str:
    """Return the stack of the exception, of its causes and of the members of exception groups."""
    errors = [exc_info[1]]
    for error in errors:
        cause = error.__cause__ if error.__suppress_context__ else error.__context__
        members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
        errors.extend(other for other in (cause, *members) if other and other not in errors)
    return "Caused by ".join(
        f"{describe_exception(error)}\n{''.join(traceback.format_tb(error.__traceback__))}"
        for error in errors
    )


def omit_library_arguments(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    record: logging.LogRecord = event["_record"]
    if record.name not in LIFECYCLE_LOGGERS:
        # asyncio appends the repr of a failed task, with its exception, after the first line.
        event["event"] = str(record.msg).strip().partition("\n")[0]
    return event


def is_loggable(record: logging.LogRecord) -> bool:
    """Reject Uvicorn's WebSocket access lines, which hold the client address and query string."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging(renderer: Processor | None = None) -> None:
    """Send every logger's records to standard output, as JSON unless `renderer` is given."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[omit_library_arguments, *shared_processors],
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                renderer or structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    for name in (APPLICATION_LOGGER, *LIFECYCLE_LOGGERS):
        logging.getLogger(name).setLevel(logging.INFO)

    # Uvicorn installs its own handlers before it imports the application.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    logging.getLogger("uvicorn.error").addFilter(is_loggable)
    logging.getLogger("uvicorn.access").handlers.clear()
    logging.getLogger("uvicorn.access").propagate = False
