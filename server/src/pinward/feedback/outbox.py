"""Mailing of stored messages, with exponential backoff.

The schedule is in PostgreSQL, so a message outlasts an outage of SMTP, Redis or the worker.
"""

import logging
from datetime import timedelta

from sqlalchemy import delete, select

from pinward.feedback.mail import send_message
from pinward.feedback.models import OutboxMessage
from pinward.resources import Resources

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_DOUBLING_COUNT = 7
MAILED_MESSAGE_RETENTION = timedelta(days=30)


def mail_due_messages(resources: Resources) -> None:
    """Mail messages until none is due or one fails. Without an SMTP host they stay stored."""
    while resources.settings.smtp_host and _mail_next_message(resources):
        logger.info("Mailed a feedback message")


def delete_expired_messages(resources: Resources) -> None:
    cutoff = resources.clock() - MAILED_MESSAGE_RETENTION
    with resources.engine.begin() as connection:
        connection.execute(delete(OutboxMessage).where(OutboxMessage.mailed_at < cutoff))


def _mail_next_message(resources: Resources) -> bool:
    """Return whether a message was mailed. Its row lock keeps other workers from mailing it."""
    now = resources.clock()
    with resources.session_factory.begin() as session:
        message = session.scalar(
            select(OutboxMessage)
            .where(OutboxMessage.mailed_at.is_(None), OutboxMessage.next_attempt_at <= now)
            .order_by(OutboxMessage.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if message is None:
            return False
        try:
            send_message(resources.settings, message)
        except OSError as error:
            delay = FIRST_RETRY_DELAY * 2 ** min(message.failure_count, MAX_DOUBLING_COUNT)
            message.failure_count += 1
            message.next_attempt_at = now + delay
            logger.warning("SMTP delivery failed, retrying in %s: %r", delay, error)
            return False
        message.mailed_at = now
        return True
