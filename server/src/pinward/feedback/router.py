"""POST /feedback, /feedback/with-screenshot and /crash-reports."""

from typing import Annotated

from fastapi import APIRouter, Depends, Form, UploadFile, status
from fastapi.concurrency import run_in_threadpool

from pinward.dependencies import ResourcesDependency
from pinward.feedback.schemas import CrashReport, FeedbackReceipt, FeedbackRequest
from pinward.feedback.screenshot import reencode_screenshot
from pinward.feedback.service import store_crash_report, store_feedback
from pinward.rate_limits.dependencies import RateLimiterDependency, limit_by_address
from pinward.rate_limits.limiter import RateLimit

INSTALL_LIMIT = RateLimit("feedback-install", "10/hour", fails_open=True)
ADDRESS_LIMIT = RateLimit("feedback-address", "60/hour", fails_open=True)
CRASH_REPORT_LIMIT = RateLimit("crash-report", "60/hour", fails_open=True)

router = APIRouter(tags=["feedback"])


class FeedbackForm(FeedbackRequest):
    screenshot: UploadFile


@router.post(
    "/feedback",
    status_code=status.HTTP_202_ACCEPTED,
    dependencies=[Depends(limit_by_address(ADDRESS_LIMIT))],
)
async def send_feedback(
    feedback: FeedbackRequest, resources: ResourcesDependency, limiter: RateLimiterDependency
) -> FeedbackReceipt:
    """Store a message for mailing."""
    await limiter.enforce(INSTALL_LIMIT, str(feedback.install_id))
    return await run_in_threadpool(store_feedback, resources, feedback)


@router.post(
    "/feedback/with-screenshot",
    status_code=status.HTTP_202_ACCEPTED,
    dependencies=[Depends(limit_by_address(ADDRESS_LIMIT))],
)
async def send_feedback_with_screenshot(
    form: Annotated[FeedbackForm, Form(media_type="multipart/form-data")],
    resources: ResourcesDependency,
    limiter: RateLimiterDependency,
) -> FeedbackReceipt:
    """Store a message and its PNG, JPEG or WebP screenshot for mailing."""
    await limiter.enforce(INSTALL_LIMIT, str(form.install_id))
    screenshot_jpeg = await run_in_threadpool(reencode_screenshot, form.screenshot.file)
    return await run_in_threadpool(store_feedback, resources, form, screenshot_jpeg)


@router.post(
    "/crash-reports",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(limit_by_address(CRASH_REPORT_LIMIT))],
)
def send_crash_report(report: CrashReport, resources: ResourcesDependency) -> None:
    """Store a crash report for mailing."""
    store_crash_report(resources, report)
