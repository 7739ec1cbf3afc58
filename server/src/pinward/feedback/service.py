"""Storage of feedback and crash reports in the outbox."""

from uuid import NAMESPACE_OID, UUID, uuid4, uuid5

from sqlalchemy.dialects.postgresql import insert

from pinward.feedback.models import OutboxMessage
from pinward.feedback.schemas import CrashReport, FeedbackCategory, FeedbackReceipt, FeedbackRequest
from pinward.resources import Resources

TITLE_BY_CATEGORY: dict[FeedbackCategory, str] = {
    "feature": "Feature request",
    "support": "Support",
    "bug": "Bug",
}


def store_feedback(
    resources: Resources, feedback: FeedbackRequest, screenshot_jpeg: bytes | None = None
) -> FeedbackReceipt:
    message_id = feedback.id or uuid4()
    body = feedback.text
    if feedback.include_diagnostics and feedback.diagnostics:
        body += f"\n\nDiagnostics:\n{feedback.diagnostics}"
    title = TITLE_BY_CATEGORY[feedback.category]
    _enqueue_message(resources, message_id, title, body, feedback.reply_to, screenshot_jpeg)
    return FeedbackReceipt(id=message_id)


def store_crash_report(resources: Resources, report: CrashReport) -> None:
    """Derive the id from the content, so that a crash on many devices is mailed once."""
    body = f"{report.error_name} in {report.app_version} on {report.platform}\n\n{report.stack}"
    _enqueue_message(resources, uuid5(NAMESPACE_OID, body), "Crash report", body)


def _enqueue_message(
    resources: Resources,
    message_id: UUID,
    title: str,
    body: str,
    reply_to: str | None = None,
    screenshot_jpeg: bytes | None = None,
) -> None:
    now = resources.clock()
    statement = insert(OutboxMessage).values(
        id=message_id,
        # The suffix keeps mail clients from threading unrelated messages by subject.
        subject=f"[Pinward] {title} {message_id.hex[:8]}",
        body=body,
        reply_to=reply_to,
        screenshot_jpeg=screenshot_jpeg,
        received_at=now,
        next_attempt_at=now,
    )
    with resources.engine.begin() as connection:
        connection.execute(statement.on_conflict_do_nothing())
