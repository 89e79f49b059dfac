"""Settings, read from environment variables of the same names in upper case."""

from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    jwt_secret_key: SecretStr = Field(min_length=32)
    mail_server: str
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str = Field(pattern=r"\S@\S")
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://", repr=False)
    celery_task_always_eager: bool = False
    trusted_proxy_count: int = Field(default=0, ge=0)

    @model_validator(mode="after")
    def require_redis_url(self) -> Self:
        if self.redis_url is None and not self.celery_task_always_eager:
            raise ValueError("REDIS_URL is required unless CELERY_TASK_ALWAYS_EAGER is true")
        return self

    @model_validator(mode="after")
    def require_complete_mail_login(self) -> Self:
        if (self.mail_username is None) != (self.mail_password is None):
            raise ValueError("MAIL_USERNAME and MAIL_PASSWORD must be set together")
        return self
