import logging

from structlog.dev import ConsoleRenderer

from rooflight.logs import configure_logging


def configure_dev_logging() -> None:
    configure_logging(ConsoleRenderer(colors=False))
    logging.getLogger("dev").setLevel(logging.INFO)
