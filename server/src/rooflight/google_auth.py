"""OAuth access tokens of a Google service account, for FCM and the Play Developer API."""

import asyncio
from functools import partial
from pathlib import Path
from typing import Protocol

from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

# google-auth's default is 120 s, and a thread cannot be cancelled.
REFRESH_TIMEOUT_SECONDS = 5


class AccessTokenProvider(Protocol):
    async def get_access_token(self) -> str:
        """Return a valid token, or raise `google.auth.exceptions.GoogleAuthError`."""


class ServiceAccountTokenProvider:
    def __init__(self, service_account_file: Path, scope: str) -> None:
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            service_account_file, scopes=[scope]
        )
        self._refresh_lock = asyncio.Lock()

    async def get_access_token(self) -> str:
        async with self._refresh_lock:
            if not self._credentials.valid:
                # google-auth refreshes synchronously.
                request = partial(Request(), timeout=REFRESH_TIMEOUT_SECONDS)
                await asyncio.to_thread(self._credentials.refresh, request)
        return str(self._credentials.token)
