"""Structured logging: one JSON object a line on stderr, for the server and its libraries."""

import logging

import structlog
from structlog.typing import Processor


def filter_socket_access_lines(record: logging.LogRecord) -> bool:
    """uvicorn writes the access lines of WebSockets, with client addresses, to its error log."""
    return record.levelno > logging.INFO or '"WebSocket ' not in record.getMessage()


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                structlog.processors.JSONRenderer(ensure_ascii=False, default=str),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)

    for logger_name in ("apscheduler", "httpx", "httpx2"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Access log lines hold client addresses and OAuth codes.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(filter_socket_access_lines)
