from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from scrubset import limits
from scrubset.accounts.schemas import UserResponse
from scrubset.schemas import ApiModel

CODE_LENGTH = 8

Email = Annotated[EmailStr, Field(max_length=limits.MAX_EMAIL_LENGTH), AfterValidator(str.lower)]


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
