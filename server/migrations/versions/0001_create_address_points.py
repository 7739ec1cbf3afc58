"""Create the table for reverse geocoding."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "address_points",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("region_name", sa.Text, nullable=False),
        sa.Column("region_version", sa.Text, nullable=False),
        sa.Column("x", sa.Double, nullable=False),
        sa.Column("y", sa.Double, nullable=False),
        sa.Column("has_house_number", sa.Boolean, nullable=False),
        sa.Column("street", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
    )
    for suffix, condition in [("houses", "has_house_number"), ("streets", "NOT has_house_number")]:
        op.create_index(
            f"ix_address_points_{suffix}",
            "address_points",
            [sa.text("point(x, y)")],
            postgresql_using="gist",
            postgresql_where=sa.text(condition),
        )


def downgrade() -> None:
    op.drop_table("address_points")
