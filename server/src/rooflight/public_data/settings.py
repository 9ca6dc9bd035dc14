from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class PublicDataSettings(BaseSettings):
    """The subset of `Settings` that reading the portals needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    nyc_open_data_url: HttpUrl
    nys_open_data_url: HttpUrl
    open_data_app_token: SecretStr | None = None
