"""The outbox of mail to the operator."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from pinward.database import Base


class OutboxMessage(Base):
    """A feedback message or crash report. It stays after mailing, so a repeated id is ignored."""

    __tablename__ = "outbox_messages"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    subject: Mapped[str]
    body: Mapped[str]
    reply_to: Mapped[str | None]
    screenshot_jpeg: Mapped[bytes | None]
    received_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    mailed_at: Mapped[datetime | None] = mapped_column(index=True)
