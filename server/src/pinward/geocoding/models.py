"""The table of labelled points that reverse geocoding searches."""

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pinward.database import Base


class AddressPoint(Base):
    """A position of a house number, or a sample along a named street.

    `x` and `y` are Mercator coordinates; see pinward.geocoding.projection.
    """

    __tablename__ = "address_points"
    __table_args__ = (
        Index(
            "ix_address_points_houses",
            text("point(x, y)"),
            postgresql_using="gist",
            postgresql_where=text("has_house_number"),
        ),
        Index(
            "ix_address_points_streets",
            text("point(x, y)"),
            postgresql_using="gist",
            postgresql_where=text("NOT has_house_number"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    region_name: Mapped[str]
    region_version: Mapped[str]
    x: Mapped[float]
    y: Mapped[float]
    has_house_number: Mapped[bool]
    street: Mapped[str]
    address: Mapped[str]
