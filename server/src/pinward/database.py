"""The PostgreSQL engine and the base class of all models."""

from datetime import datetime

from sqlalchemy import DateTime, Engine, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, registry

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    registry = registry(type_annotation_map={datetime: DateTime(timezone=True), str: Text()})


def create_database_engine(database_url: str) -> Engine:
    """Create a pool that replaces dead connections, so it recovers from a PostgreSQL restart."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=10,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound parameters hold coordinates and pin text, which must stay out of logged errors.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
