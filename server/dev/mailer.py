from email.message import EmailMessage
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
import structlog

logger = structlog.get_logger(__name__)


class FileMailer:
    """Stand-in `Mailer` that writes each message to `output_directory` as an .eml file."""

    def __init__(self, output_directory: Path) -> None:
        self._output_directory = output_directory

    async def send_to_support(self, message: EmailMessage) -> None:
        await aiofiles.os.makedirs(self._output_directory, exist_ok=True)
        output_path = self._output_directory / f"{uuid4()}.eml"
        async with aiofiles.open(output_path, "wb") as file:
            await file.write(message.as_bytes())
        logger.info("dev.mail_written", path=str(output_path))
