from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from scrubset import limits
from scrubset.accounts.schemas import UserResponse
from scrubset.schemas import ApiModel, StorableText

CODE_LENGTH = 8


def _normalize_email(value: str) -> str:
    """Returns the trimmed, lower-case ASCII form, which every SMTP server accepts."""
    email = validate_email(value.strip(), check_deliverability=False, allow_smtputf8=False)
    return f"{email.local_part}@{email.ascii_domain}".lower()


Email = Annotated[
    StorableText,
    Field(max_length=limits.MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(_normalize_email),
]


class SignInCodeRequest(ApiModel):
    email: Email


class VerifyCodeRequest(ApiModel):
    email: Email
    code: str = Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")


class SignInResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserResponse


class RefreshResponse(ApiModel):
    access_token: str
