import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from fastapi import UploadFile
from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from rooflight.errors import (
    InvalidRequestError,
    NotConfiguredError,
    PayloadTooLargeError,
    UnauthorizedError,
)
from rooflight.resources import Resources
from rooflight.support.attachments import (
    delete_attachment,
    get_attachment_path,
    list_attachments,
    read_attachment,
    write_attachment,
)
from rooflight.support.email_message import build_email_message
from rooflight.support.mailer import MailDeliveryError, Mailer
from rooflight.support.models import SupportReport
from rooflight.support.schemas import MAX_DETAILS_BYTES, SupportReportForm

logger = structlog.get_logger(__name__)

MAIL_REPORT_TASK = "support.mail_report"
RETRY_INTERVAL = timedelta(minutes=5)
# A newer file may belong to a report whose row is not committed yet.
ORPHAN_MINIMUM_AGE = timedelta(minutes=5)


def get_mailer(resources: Resources) -> Mailer:
    if resources.services.mailer is None:
        raise NotConfiguredError("settings group smtp is not configured")
    return resources.services.mailer


async def read_details(upload: UploadFile) -> bytes:
    content = await upload.read(MAX_DETAILS_BYTES + 1)
    if len(content) > MAX_DETAILS_BYTES:
        raise PayloadTooLargeError(f"details exceeds {MAX_DETAILS_BYTES} bytes")
    try:
        content.decode()
    except UnicodeDecodeError:
        raise InvalidRequestError("details must be UTF-8 text") from None
    return content


async def create_report(resources: Resources, device_id: UUID, form: SupportReportForm) -> UUID:
    """Store the report and enqueue its mail. Without a mailer, the report is refused."""
    get_mailer(resources)
    report_id = uuid4()
    details = await read_details(form.details) if form.details else b""
    if details:
        path = get_attachment_path(resources.settings.attachment_directory, report_id)
        await write_attachment(path, details)

    now = resources.services.clock.get_current_time()
    report = SupportReport(
        id=report_id,
        device_id=device_id,
        topic=form.topic.value,
        message=form.message,
        reply_address=form.reply_address,
        has_attachment=bool(details),
        created_at=now,
        next_attempt_at=now,
    )
    try:
        async with resources.session_factory.begin() as session:
            session.add(report)
    except IntegrityError:
        # The device was deleted after it was authenticated.
        raise UnauthorizedError from None
    await resources.task_queue.enqueue_task(MAIL_REPORT_TASK, str(report_id))
    return report_id


async def claim_report(resources: Resources, report_id: UUID) -> SupportReport | None:
    """Return the report if it is due, and schedule its retry, which excludes other workers."""
    now = resources.services.clock.get_current_time()
    async with resources.session_factory.begin() as session:
        return await session.scalar(
            update(SupportReport)
            .where(SupportReport.id == report_id, SupportReport.next_attempt_at <= now)
            .values(next_attempt_at=now + RETRY_INTERVAL)
            .returning(SupportReport)
        )


async def mail_report(resources: Resources, report_id: str) -> None:
    """Mail the report, then delete it and its file. After a failure both are kept for a retry."""
    mailer = get_mailer(resources)
    report = await claim_report(resources, UUID(report_id))
    if report is None:
        return

    path = get_attachment_path(resources.settings.attachment_directory, report.id)
    details = await read_attachment(path)
    if report.has_attachment and details is None:
        logger.error("support.attachment_missing", report_id=report_id)
    try:
        await mailer.send_to_support(build_email_message(report, details))
    except MailDeliveryError as error:
        logger.warning("support.mail_failed", report_id=report_id, reason=error.message)
        return

    async with resources.session_factory.begin() as session:
        await session.execute(delete(SupportReport).where(SupportReport.id == report.id))
    await delete_attachment(path)
    logger.info("support.report_mailed", report_id=report_id)


async def enqueue_due_reports(resources: Resources) -> None:
    now = resources.services.clock.get_current_time()
    async with resources.session_factory() as session:
        report_ids = await session.scalars(
            select(SupportReport.id)
            .where(SupportReport.next_attempt_at <= now)
            .order_by(SupportReport.created_at)
        )
    for report_id in report_ids:
        await resources.task_queue.enqueue_task(MAIL_REPORT_TASK, str(report_id))


async def delete_orphaned_attachments(resources: Resources) -> None:
    """Delete each file without a report, as left by a deleted device or an interrupted process."""
    directory = resources.settings.attachment_directory
    cutoff_time = resources.services.clock.get_current_time() - ORPHAN_MINIMUM_AGE
    paths = await asyncio.to_thread(list_attachments, directory, cutoff_time)
    async with resources.session_factory() as session:
        report_ids = await session.scalars(select(SupportReport.id))
    for path in paths - {get_attachment_path(directory, report_id) for report_id in report_ids}:
        await delete_attachment(path)
