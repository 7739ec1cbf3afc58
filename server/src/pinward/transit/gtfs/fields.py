"""The GTFS field types, as Polars expressions."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from typing import Self

import polars as pl

MAX_INT32 = 2**31 - 1


@dataclass(frozen=True)
class Field:
    parse: Callable[[pl.Expr], pl.Expr]
    """Converts trimmed text, and yields null for invalid text."""
    expected: str
    """Completes the error message '<column> must be ...'."""
    is_required: bool = True
    is_validated: bool = True

    def allow_blank(self) -> Self:
        return replace(self, is_required=False)

    def ignore_invalid(self) -> Self:
        """Read invalid text as blank, for a value that no departure time depends on."""
        return replace(self, is_required=False, is_validated=False)


def define_integer(minimum: int, maximum: int = MAX_INT32) -> Field:
    def parse_integer(text: pl.Expr) -> pl.Expr:
        # Data frame exports write the integers of a column with blanks as '1.0'.
        value = text.str.strip_suffix(".0").cast(pl.Int32, strict=False)
        return pl.when(value.is_between(minimum, maximum)).then(value)

    return Field(parse_integer, f"an integer from {minimum} to {maximum}")


def define_reference(ids: pl.Series, file_name: str) -> Field:
    """Define a foreign key that is read as an index into the unique `ids`."""
    id_type = pl.Enum(ids)
    return Field(
        lambda text: text.cast(id_type, strict=False).to_physical().cast(pl.Int32),
        f"an id in {file_name}",
    )


def _define_degrees(limit: int) -> Field:
    def parse_degrees(text: pl.Expr) -> pl.Expr:
        value = text.cast(pl.Float64, strict=False)
        return pl.when(value.is_between(-limit, limit)).then(value)

    return Field(parse_degrees, f"a number from -{limit} to {limit} with a decimal point")


def _parse_time(text: pl.Expr) -> pl.Expr:
    hours = text.str.head(-6).cast(pl.Int32, strict=False)
    minutes = text.str.slice(-5, 2).cast(pl.Int32, strict=False)
    seconds = text.str.tail(2).cast(pl.Int32, strict=False)
    is_valid = text.str.contains(r"^[0-9]{1,3}:[0-5][0-9]:[0-5][0-9]$")
    return pl.when(is_valid).then(hours * 3600 + minutes * 60 + seconds)


def _parse_date(text: pl.Expr) -> pl.Expr:
    day = text.str.to_date("%Y%m%d", strict=False).cast(pl.Int32)
    return pl.when(text.str.len_bytes() == len("YYYYMMDD")).then(day)


def _parse_color(text: pl.Expr) -> pl.Expr:
    return "#" + text.str.to_uppercase().str.extract(r"^#?([0-9A-F]{6})$")


TEXT = Field(lambda text: text, "set")
OPTIONAL_TEXT = TEXT.allow_blank()
LATITUDE = _define_degrees(90)
LONGITUDE = _define_degrees(180)
TIME = Field(_parse_time, "H:MM:SS")
"""Seconds since the start of the service day."""
DATE = Field(_parse_date, "YYYYMMDD")
"""Days since 1970-01-01."""
COLOR = Field(_parse_color, "RRGGBB").ignore_invalid()
