"""Create the tables for sync."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def build_collection_column(*, primary_key: bool) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("collections.id", ondelete="CASCADE")
    return sa.Column("collection_id", sa.Uuid, foreign_key, primary_key=primary_key, nullable=False)


def upgrade() -> None:
    op.create_table(
        "collections",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("etag", sa.Text, nullable=False),
        sa.Column("live_pin_count", sa.Integer, nullable=False),
        sa.Column("recovery_code_hash", sa.LargeBinary, unique=True),
        sa.Column("recovery_code_created_at", TIMESTAMP),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_collection_column(primary_key=False),
        sa.Column("token_hash", sa.LargeBinary, nullable=False, unique=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("is_tablet", sa.Boolean, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("last_synced_at", TIMESTAMP),
        sa.Column("pairing_code_hash", sa.LargeBinary, unique=True),
        sa.Column("pairing_code_expires_at", TIMESTAMP),
    )
    op.create_index("ix_devices_collection_id", "devices", ["collection_id"])
    op.create_table(
        "pins",
        build_collection_column(primary_key=True),
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("deleted", sa.Boolean, nullable=False),
        sa.Column("name", sa.Text),
        sa.Column("type", sa.Text),
        sa.Column("lat", sa.Double),
        sa.Column("lon", sa.Double),
        sa.Column("address", sa.Text),
        sa.Column("note", sa.Text),
        sa.Column("created_at", TIMESTAMP),
        sa.Column("last_used_at", TIMESTAMP),
    )
    op.create_table(
        "quick_nav_slots",
        build_collection_column(primary_key=True),
        sa.Column("slot", sa.Text, primary_key=True),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("deleted", sa.Boolean, nullable=False),
        sa.Column("pin_id", sa.Text),
        sa.Column("lat", sa.Double),
        sa.Column("lon", sa.Double),
        sa.Column("default_mode", sa.Text),
    )


def downgrade() -> None:
    for table_name in ["quick_nav_slots", "pins", "devices", "collections"]:
        op.drop_table(table_name)
