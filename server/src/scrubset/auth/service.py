"""Sign-in by a one-time code sent by email."""

import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus

from flask import current_app
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from scrubset.accounts.models import User
from scrubset.auth.emails import CODE_LIFETIME_MINUTES, enqueue_code_email
from scrubset.auth.models import SignInCode
from scrubset.auth.schemas import CODE_LENGTH, SignInResponse
from scrubset.auth.sessions import start_session
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.errors import ApiError
from scrubset.rate_limits import RateLimit, consume_rate_limits, refund_rate_limits

MAX_CODES_PER_HOUR = 5
MAX_WRONG_GUESSES_PER_HOUR = 10
EMAIL_LIMIT_MULTIPLIER = 5
# A whole hospital can share one IP address.
IP_ADDRESS_LIMIT_MULTIPLIER = 400


def issue_sign_in_code(email: str, ip_address: str | None) -> None:
    consume_rate_limits(*_build_rate_limits("code", email, ip_address, MAX_CODES_PER_HOUR))
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    db.session.add(
        SignInCode(email=email, code_hmac=_compute_code_hmac(email, code), expires_at=expires_at)
    )
    db.session.commit()
    enqueue_code_email(email, code)


def sign_in_with_code(email: str, code: str, ip_address: str | None) -> SignInResponse:
    """Consumes `code` and starts a session, creating the account on first sign-in."""
    rate_limits = _build_rate_limits("guess", email, ip_address, MAX_WRONG_GUESSES_PER_HOUR)
    consume_rate_limits(*rate_limits)
    _consume_code(email, code)
    refund_rate_limits(*rate_limits)
    return start_session(get_or_create_user(email))


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


def _consume_code(email: str, code: str) -> None:
    expires_at = db.session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hmac == _compute_code_hmac(email, code))
        .returning(SignInCode.expires_at)
    )
    if expires_at is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_code", "code is wrong or already used")
    if expires_at <= get_current_time():
        raise ApiError(HTTPStatus.UNAUTHORIZED, "expired_code", "code has expired")


def _compute_code_hmac(email: str, code: str) -> str:
    key = current_app.config["JWT_SECRET_KEY"].encode()
    return hmac.digest(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hex()


def _build_rate_limits(
    action: str, email: str, ip_address: str | None, max_attempts: int
) -> list[RateLimit]:
    return [
        RateLimit(f"{action}:email-and-ip:{email}:{ip_address}", max_attempts),
        RateLimit(f"{action}:email:{email}", max_attempts * EMAIL_LIMIT_MULTIPLIER),
        RateLimit(f"{action}:ip:{ip_address}", max_attempts * IP_ADDRESS_LIMIT_MULTIPLIER),
    ]
