"""The details files in ATTACHMENT_DIRECTORY. A file's name comes from its report's id alone."""

from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

FILE_SUFFIX = ".report.txt"


def get_attachment_path(directory: Path, report_id: UUID) -> Path:
    return directory / f"{report_id}{FILE_SUFFIX}"


async def write_attachment(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    async with aiofiles.open(path, "xb") as file:
        await file.write(content)


async def read_attachment(path: Path) -> bytes | None:
    try:
        async with aiofiles.open(path, "rb") as file:
            return await file.read()
    except FileNotFoundError:
        return None


async def delete_attachment(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


def list_attachments(directory: Path, modified_before: datetime) -> set[Path]:
    paths = set()
    for path in directory.glob(f"*{FILE_SUFFIX}"):
        # Another worker may delete the file after the directory is listed.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < modified_before.timestamp():
                paths.add(path)
    return paths
