"""Request and response bodies of the feedback and crash report routes."""

from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, EmailStr, Field

from pinward.schemas import ApiModel, TrimmedText

type FeedbackCategory = Literal["feature", "support", "bug"]


def convert_to_header_address(address: str) -> str:
    """Return `address` in ASCII, or raise ValueError if a mail header cannot hold it as is."""
    # Mail software decodes an RFC 2047 encoded word, which can contain a line break.
    if "=?" in address:
        raise ValueError("must not contain '=?'")
    parts = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    return f"{parts.local_part}@{parts.ascii_domain}"


ReplyAddress = Annotated[EmailStr, AfterValidator(convert_to_header_address)]
Identifier = Annotated[str, Field(pattern=r"^[ -~]{1,80}$")]


class FeedbackRequest(ApiModel):
    id: UUID | None = Field(None, description="A repeated id is stored and mailed only once.")
    category: FeedbackCategory
    text: TrimmedText = Field(min_length=10, max_length=2000)
    include_diagnostics: bool
    install_id: UUID = Field(description="Used for rate limiting. Neither stored nor mailed.")
    diagnostics: TrimmedText | None = Field(
        None,
        max_length=4000,
        description="The text that the user previewed. Dropped unless includeDiagnostics is true.",
    )
    reply_to: ReplyAddress | None = None


class FeedbackReceipt(ApiModel):
    id: UUID


class CrashReport(ApiModel):
    """It has no field for the error's message, which can quote pin text or coordinates."""

    app_version: Identifier
    platform: Identifier = Field(examples=["ios 18.2"])
    error_name: Identifier = Field(examples=["TypeError"])
    stack: TrimmedText = Field(max_length=16_000, description="Stack frames without the message.")
