import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP
from sqlalchemy import func, select

from rooflight.settings import SmtpSettings
from rooflight.support.mailer import SmtpMailer
from rooflight.support.models import SupportReport


class RecordingSmtpHandler:
    def __init__(self):
        self.reply = "250 OK"
        self.messages = []
        self.recipients = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
            self.recipients.extend(envelope.rcpt_tos)
        return self.reply


@pytest.fixture
def smtp_handler():
    return RecordingSmtpHandler()


@pytest.fixture
async def smtp_server(smtp_handler):
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(smtp_handler, hostname="localhost"), "127.0.0.1", 0
    )
    async with server:
        yield server


@pytest.fixture
def smtp_security():
    return "none"


@pytest.fixture
def mailer(smtp_server, smtp_security):
    return SmtpMailer(
        SmtpSettings(
            host="127.0.0.1",
            port=smtp_server.sockets[0].getsockname()[1],
            security=smtp_security,
            sender_address="reports@example.com",
            support_address="support@example.com",
        )
    )


@pytest.fixture
def post_report(device_client):
    async def post_report(message="The total is wrong.", details=None, **fields):
        parts = {name: (None, value) for name, value in {"message": message, **fields}.items()}
        if details is not None:
            parts["details"] = details if isinstance(details, tuple) else ("details.txt", details)
        return await device_client.post("/support-reports", files=parts)

    return post_report


@pytest.fixture
def count_reports(resources):
    async def count_reports():
        async with resources.session_factory() as session:
            return await session.scalar(select(func.count()).select_from(SupportReport))

    return count_reports


@pytest.fixture
def list_stored_files(tmp_path):
    return lambda: [path for path in tmp_path.rglob("*") if path.is_file()]
