from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from rooflight.errors import ServiceUnavailableError
from rooflight.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20


class MailDeliveryError(ServiceUnavailableError):
    """The SMTP server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send_to_support(self, message: EmailMessage) -> None:
        """Address `message` to the support mailbox and send it, or raise `MailDeliveryError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_to_support(self, message: EmailMessage) -> None:
        settings = self._settings
        message["From"] = settings.sender_address
        message["To"] = settings.support_address
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(
                f"SMTP delivery through {settings.host}:{settings.port} failed: "
                f"{type(error).__name__}"
            ) from error
