"""The CSV reader that every GTFS table goes through."""

from collections.abc import Mapping
from pathlib import Path

import polars as pl

from pinward.transit.gtfs.errors import GtfsError
from pinward.transit.gtfs.fields import Field

FIRST_DATA_ROW = 2


def read_table(path: Path, fields: Mapping[str, Field]) -> pl.DataFrame:
    """Read a required table. See `read_optional_table`."""
    table = read_optional_table(path, fields)
    if table.is_empty():
        raise GtfsError(f"{path.name} {'has no rows' if path.exists() else 'is missing'}")
    return table


def read_optional_table(path: Path, fields: Mapping[str, Field]) -> pl.DataFrame:
    """Return the parsed `fields` and `row`, the row number with the header as row 1."""
    values = {name: field.parse(pl.col(name)) for name, field in fields.items()}
    try:
        text = _scan_text(path, fields)
        # Streaming keeps only the parsed columns in memory, not the text.
        table = text.select("row", **values, invalid=_find_invalid_column(fields)).collect(
            engine="streaming"
        )
        for row, name in table.select("row", "invalid").drop_nulls().head(1).iter_rows():
            value = text.filter(pl.col("row") == row).select(name).collect().item() or ""
            expected = fields[name].expected
            raise GtfsError(f"{path.name} row {row}: {name} must be {expected}, got {value!r}")
    except pl.exceptions.PolarsError as error:
        cause = str(error).splitlines()[0][:200]
        raise GtfsError(f"{path.name} must be comma-separated UTF-8 text: {cause}") from error
    return table.drop("invalid")


def reject_rows(table: pl.DataFrame, file_name: str, condition: pl.Expr, cause: str) -> None:
    """Raise for the first row that meets `condition`. `cause` is formatted with its columns."""
    for row in table.filter(condition).sort("row").head(1).iter_rows(named=True):
        raise GtfsError(f"{file_name} row {row['row']}: {cause.format(**row)}")


def deduplicate_rows(table: pl.DataFrame, file_name: str, key: str) -> pl.DataFrame:
    """Drop exact copies of a row, and reject two different rows with the same `key`."""
    unique = table.filter(pl.struct(pl.exclude("row")).is_first_distinct())
    cause = f"{key} {{{key}!r}} is already defined with other values"
    reject_rows(unique, file_name, ~pl.col(key).is_first_distinct(), cause)
    return unique


def _scan_text(path: Path, fields: Mapping[str, Field]) -> pl.LazyFrame:
    """Return `fields` as trimmed text, with null for a blank value and without blank rows."""
    empty = pl.LazyFrame(schema={"row": pl.UInt32, **dict.fromkeys(fields, pl.String)})
    if not path.exists():
        return empty
    text = pl.scan_csv(
        path,
        encoding="utf8-lossy",
        infer_schema=False,
        truncate_ragged_lines=True,
        raise_if_empty=False,
        glob=False,
    )
    headers = {header.strip(' \t"').lower(): header for header in text.collect_schema()}
    if not any(headers):
        return empty
    for name, field in fields.items():
        if field.is_required and name not in headers:
            raise GtfsError(
                f"{path.name} row 1: the comma-separated UTF-8 header must include {name}, "
                f"got {','.join(headers.values())[:120]!r}"
            )
    columns = {
        name: _trim_text(pl.col(headers[name])) if name in headers else pl.lit(None, pl.String)
        for name in fields
    }
    return (
        text.with_row_index("row", offset=FIRST_DATA_ROW)
        .select("row", **columns)
        .filter(pl.any_horizontal(pl.col(*fields).is_not_null()))
    )


def _trim_text(text: pl.Expr) -> pl.Expr:
    # The CSV parser keeps the quotes of a quoted value that follows a space.
    is_padded_quote = text.str.starts_with(' "')
    trimmed = (
        pl.when(is_padded_quote).then(text.str.strip_chars(' "')).otherwise(text.str.strip_chars())
    )
    return pl.when(trimmed != "").then(trimmed)


def _find_invalid_column(fields: Mapping[str, Field]) -> pl.Expr:
    """Return the name of each row's first invalid column, or null."""
    name_type = pl.Enum(list(fields))
    return pl.coalesce(
        pl.when(
            field.parse(pl.col(name)).is_null(), pl.col(name).is_not_null() | field.is_required
        ).then(pl.lit(name, name_type))
        for name, field in fields.items()
        if field.is_validated
    )
