from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import BeforeValidator, EmailStr, Field

from rooflight.schemas import Schema

MAX_MESSAGE_LENGTH = 5000
MAX_DETAILS_BYTES = 256 * 1024


class SupportTopic(StrEnum):
    GENERAL = "general"
    QUESTION = "question"
    CHECK_RESULT = "checkResult"


def normalize_text(value: object) -> object:
    """Trim `value`, undo multipart's CRLF line endings and drop NUL, which PostgreSQL rejects."""
    if not isinstance(value, str):
        return value
    return value.replace("\r\n", "\n").replace("\0", "").strip()


class SupportReportForm(Schema):
    topic: SupportTopic = SupportTopic.GENERAL
    message: Annotated[
        str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH), BeforeValidator(normalize_text)
    ]
    reply_address: Annotated[
        EmailStr | None, BeforeValidator(lambda value: normalize_text(value) or None)
    ] = None
    details: UploadFile | None = Field(
        default=None, description=f"UTF-8 text of at most {MAX_DETAILS_BYTES} bytes"
    )


class SupportReportReceipt(Schema):
    id: UUID
