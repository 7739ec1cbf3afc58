"""Sync tables. Deleting a collection deletes every row that belongs to it."""

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinward.database import Base
from pinward.sync.credentials import generate_etag

CollectionId = Annotated[UUID, mapped_column(ForeignKey("collections.id", ondelete="CASCADE"))]


class Collection(Base):
    """The records that linked devices share. Its row lock serializes every request on them."""

    __tablename__ = "collections"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    etag: Mapped[str] = mapped_column(default=generate_etag)
    # Stored so that the pin limit costs the same in a collection of any size.
    live_pin_count: Mapped[int] = mapped_column(default=0)
    recovery_code_hash: Mapped[bytes | None] = mapped_column(unique=True)
    recovery_code_created_at: Mapped[datetime | None]


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    collection_id: Mapped[CollectionId] = mapped_column(index=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    name: Mapped[str]
    is_tablet: Mapped[bool]
    created_at: Mapped[datetime]
    last_synced_at: Mapped[datetime | None]
    pairing_code_hash: Mapped[bytes | None] = mapped_column(unique=True)
    pairing_code_expires_at: Mapped[datetime | None]

    collection: Mapped[Collection] = relationship()


class PinRow(Base):
    """In a tombstone, every nullable column is null."""

    __tablename__ = "pins"

    collection_id: Mapped[CollectionId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]
    name: Mapped[str | None]
    type: Mapped[str | None]
    lat: Mapped[float | None] = mapped_column(Double)
    lon: Mapped[float | None] = mapped_column(Double)
    address: Mapped[str | None]
    note: Mapped[str | None]
    created_at: Mapped[datetime | None]
    last_used_at: Mapped[datetime | None]


class QuickNavRow(Base):
    """In a tombstone, every nullable column is null."""

    __tablename__ = "quick_nav_slots"

    collection_id: Mapped[CollectionId] = mapped_column(primary_key=True)
    slot: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]
    pin_id: Mapped[str | None]
    lat: Mapped[float | None] = mapped_column(Double)
    lon: Mapped[float | None] = mapped_column(Double)
    default_mode: Mapped[str | None]
