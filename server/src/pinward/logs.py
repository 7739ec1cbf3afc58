"""Logging that keeps coordinates, pin text and tokens out of the output."""

import logging
import traceback
from types import TracebackType
from typing import override

type ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"


class RedactingFormatter(logging.Formatter):
    """Prints each exception's frames and type. Its message can quote a request, so is omitted."""

    @override
    def formatException(self, ei: ExceptionInfo) -> str:
        sections: list[str] = []
        report = traceback.TracebackException.from_exception(ei[1]) if ei[1] else None
        while report is not None:
            frames = "".join(report.stack.format())
            sections.insert(0, f"Traceback:\n{frames}{report.exc_type.__qualname__}")
            report = report.__cause__ or report.__context__
        return "\n".join(sections)


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter, "fmt": LOG_FORMAT}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO, uvicorn logs client addresses beside request paths, which include stop ids.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"pinward": {"level": "INFO"}},
}
