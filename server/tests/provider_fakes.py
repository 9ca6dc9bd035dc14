"""Transports and credentials for tests of the clients of Apple's and Google's APIs."""

import json

import httpx2
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec


class FakeApi:
    """Answers each request with the next of `responses`, and repeats the last one."""

    def __init__(self):
        self.requests = []
        self.responses = [httpx2.Response(200, json={})]
        self.http_client = httpx2.AsyncClient(transport=httpx2.MockTransport(self._handle_request))

    def set_response(self, status_code, body=None, headers=None):
        self.responses = [httpx2.Response(status_code, json=body, headers=headers)]

    def _handle_request(self, request):
        self.requests.append(request)
        response = self.responses.pop(0) if len(self.responses) > 1 else self.responses[0]
        if isinstance(response, Exception):
            raise response
        return response


class FakeTokenProvider:
    error = None

    async def get_access_token(self):
        if self.error:
            raise self.error
        return "access-token"


def encode_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def generate_private_key():
    return ec.generate_private_key(ec.SECP256R1())


def write_service_account_file(directory, private_key, token_uri):
    service_account = {
        "client_email": "server@example.com",
        "private_key": encode_private_key(private_key),
        "token_uri": token_uri,
    }
    path = directory / "service-account.json"
    path.write_text(json.dumps(service_account))
    return path
