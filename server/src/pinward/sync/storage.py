"""Reads and writes of one collection's records."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from pinward.sync.models import PinRow, QuickNavRow
from pinward.sync.records import (
    Pin,
    PinRecord,
    PinTombstone,
    QuickNavRecord,
    QuickNavSetting,
    QuickNavTombstone,
)


def load_pins(
    session: Session, collection_id: UUID, pin_ids: list[str] | None = None
) -> list[PinRecord]:
    """Return the records with `pin_ids`, or every record when `pin_ids` is None."""
    query = select(PinRow.__table__).where(PinRow.collection_id == collection_id)
    if pin_ids is not None:
        query = query.where(PinRow.id == any_(literal(pin_ids, ARRAY(Text))))
    return [
        (PinTombstone if row.deleted else Pin).model_validate(row._asdict())
        for row in session.execute(query)
    ]


def load_quick_nav(session: Session, collection_id: UUID) -> list[QuickNavRecord]:
    query = select(QuickNavRow.__table__).where(QuickNavRow.collection_id == collection_id)
    return [
        (QuickNavTombstone if row.deleted else QuickNavSetting).model_validate(row._asdict())
        for row in session.execute(query)
    ]


def upsert_records(
    session: Session,
    model: type[PinRow | QuickNavRow],
    collection_id: UUID,
    records: Sequence[PinRecord | QuickNavRecord],
) -> None:
    """Write every column, so that a tombstone erases the text and position that it replaces."""
    statement = _build_upsert(model)
    empty_row = dict.fromkeys(statement.table.columns.keys()) | {"collection_id": collection_id}
    session.execute(
        statement, [empty_row | record.model_dump(by_alias=False) for record in records]
    )


@cache
def _build_upsert(model: type[PinRow | QuickNavRow]) -> Insert:
    table = model.metadata.tables[model.__tablename__]
    value_columns = [column.name for column in table.columns if not column.primary_key]
    statement = insert(table)
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={name: statement.excluded[name] for name in value_columns},
    )
