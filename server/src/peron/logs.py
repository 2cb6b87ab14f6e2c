"""Structured logging: one JSON object a line on stderr, for the server and its libraries."""

import logging
import traceback
from collections.abc import Iterator

import structlog
from structlog.typing import ExcInfo, Processor


def filter_socket_access_lines(record: logging.LogRecord) -> bool:
    """uvicorn writes the access lines of WebSockets, with client addresses, to its error log."""
    return record.levelno > logging.INFO or '"WebSocket ' not in record.getMessage()


def iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    """Yield `error`, the members of an exception group, and what caused each."""
    if error is None:
        return
    yield error
    if isinstance(error, BaseExceptionGroup):
        for member in error.exceptions:
            yield from iterate_causes(member)
    else:
        yield from iterate_causes(error.__cause__)


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return types and stack frames only: PostgreSQL and pydantic quote user data in messages."""
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "frames": [
                f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ],
        }
        for error in iterate_causes(exc_info[1])
    ]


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
                structlog.processors.ExceptionRenderer(describe_exception),
                structlog.processors.JSONRenderer(ensure_ascii=False, default=str),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)

    for logger_name in ("apscheduler", "httpx", "httpx2"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Access log lines hold client addresses and OAuth codes.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(filter_socket_access_lines)
