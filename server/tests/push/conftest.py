import pytest

from rooflight.push.settings import ApnsSettings
from tests.provider_fakes import FakeApi, encode_private_key, generate_private_key


@pytest.fixture
def api():
    return FakeApi()


@pytest.fixture
def apns_key():
    return generate_private_key()


@pytest.fixture
def apns_settings(apns_key, tmp_path):
    private_key_file = tmp_path / "apns.p8"
    private_key_file.write_text(encode_private_key(apns_key))
    return ApnsSettings(team_id="TEAM", key_id="KEY", private_key_file=private_key_file)
