import re
from email.message import EmailMessage
from email.utils import format_datetime

from rooflight.support.models import SupportReport

# Narrower than a valid address, which may hold an RFC 2047 encoded word that decodes to a newline.
HEADER_SAFE_ADDRESS = re.compile(r"[A-Za-z0-9._%+'-]+@[A-Za-z0-9.-]+")


def build_email_message(report: SupportReport, details: bytes | None) -> EmailMessage:
    """Return the mail for `report`, without From and To. The user's text is only in the body."""
    message = EmailMessage()
    message["Subject"] = f"Rooflight report {report.id} ({report.topic})"
    message["Date"] = format_datetime(report.created_at)
    # Constant across attempts, so that a mailbox can discard a duplicate.
    message["Message-ID"] = f"<{report.id}@rooflight.invalid>"
    if report.reply_address and HEADER_SAFE_ADDRESS.fullmatch(report.reply_address):
        message["Reply-To"] = report.reply_address

    lines = [f"Reply address: {report.reply_address or 'none'}"]
    if report.has_attachment and details is None:
        lines.append("The details file was not found in the worker's ATTACHMENT_DIRECTORY.")
    message.set_content("\n".join([*lines, "", report.message]), cte="quoted-printable")
    if details is not None:
        message.add_attachment(
            details,
            maintype="text",
            subtype="plain",
            filename="details.txt",
            params={"charset": "utf-8"},
        )
    return message
