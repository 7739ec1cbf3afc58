"""The periodic task that empties the outbox."""

from celery import shared_task

from pinward.feedback.outbox import delete_expired_messages, mail_due_messages
from pinward.resources import load_resources


@shared_task(name="feedback.process_outbox")
def process_outbox() -> None:
    resources = load_resources()
    mail_due_messages(resources)
    delete_expired_messages(resources)
