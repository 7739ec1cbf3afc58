"""Reporting of the failures that an operator can fix, without a traceback."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from pinward.errors import DataImportError
from pinward.settings import ENVIRONMENT_PREFIX, Settings


@contextmanager
def report_command_errors() -> Iterator[None]:
    try:
        yield
    except (DataImportError, OSError) as error:
        sys.exit(f"Error: {error}")
    except OperationalError as error:
        sys.exit(f"Error: PostgreSQL at DATABASE_URL failed: {str(error.orig).splitlines()[0]}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        sys.exit("Error: The database is not migrated. Run `alembic upgrade head`.")
    except ValidationError as error:
        if error.title != Settings.__name__:
            raise
        sys.exit(_describe_invalid_settings(error))


def _describe_invalid_settings(error: ValidationError) -> str:
    lines = []
    for detail in error.errors():
        field = str(detail["loc"][0])
        variable = field if field.isupper() else f"{ENVIRONMENT_PREFIX}{field.upper()}"
        lines.append(f"Error: Environment variable {variable}: {detail['msg']}")
    return "\n".join(lines)
