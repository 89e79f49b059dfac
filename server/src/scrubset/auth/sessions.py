"""Sessions and their tokens. A token's subject is a session id, which every request checks."""

from datetime import timedelta
from http import HTTPStatus
from typing import Any
from uuid import UUID, uuid4

from flask import Flask, Response, g
from flask_jwt_extended import (
    JWTManager,
    create_access_token,
    create_refresh_token,
    decode_token,
    get_jwt_identity,
)
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select, update

from scrubset.accounts.models import User
from scrubset.accounts.schemas import UserResponse
from scrubset.auth.models import UserSession
from scrubset.auth.schemas import RefreshResponse, SignInResponse
from scrubset.clock import get_current_time
from scrubset.config import Settings
from scrubset.database import db
from scrubset.errors import ApiError, build_error_response

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_TIMEOUT = timedelta(days=180)
MAX_SERVER_CLOCK_SKEW_SECONDS = 5

SESSION_USER_ID_QUERY = select(UserSession.user_id).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now")
)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "unauthorized",
            "The bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


def init_tokens(app: Flask, settings: Settings) -> None:
    app.config.update(
        JWT_SECRET_KEY=settings.jwt_secret_key.get_secret_value(),
        JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME,
        # The session row expires instead, so that use can extend it.
        JWT_REFRESH_TOKEN_EXPIRES=False,
        # Tokens are never cookies, and each unused claim slows the decoding in every request.
        JWT_COOKIE_CSRF_PROTECT=False,
        JWT_ENCODE_NBF=False,
        JWT_DECODE_LEEWAY=MAX_SERVER_CLOCK_SKEW_SECONDS,
    )
    manager = JWTManager(app)
    manager.token_in_blocklist_loader(_is_token_revoked)
    manager.unauthorized_loader(_reject_token)
    manager.invalid_token_loader(_reject_token)
    manager.expired_token_loader(_reject_token)
    manager.revoked_token_loader(_reject_token)


def get_authenticated_user_id() -> UUID:
    """Returns the id of the user whose token and session `api_operation` verified."""
    user_id: UUID = g.user_id
    return user_id


def get_authenticated_user() -> User:
    """Queries the user's row, and raises 401 if the account was deleted during the request."""
    user = db.session.get(User, get_authenticated_user_id())
    if user is None:
        raise UnauthorizedError
    return user


def get_session_id() -> UUID:
    """Returns the session whose token `api_operation` verified."""
    return UUID(get_jwt_identity())


def decode_session_id(access_token: str) -> UUID | None:
    """Returns None for an invalid or expired token, and for a refresh token."""
    try:
        claims = decode_token(access_token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        return None
    return UUID(claims["sub"]) if claims["type"] == "access" else None


def start_session(user: User) -> SignInResponse:
    session_id = uuid4()
    expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    db.session.add(UserSession(id=session_id, user_id=user.id, expires_at=expires_at))
    db.session.commit()
    return SignInResponse(
        access_token=create_access_token(str(session_id)),
        refresh_token=create_refresh_token(str(session_id)),
        user=UserResponse.model_validate(user),
    )


def extend_session(session_id: UUID) -> RefreshResponse:
    expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    db.session.execute(
        update(UserSession).where(UserSession.id == session_id).values(expires_at=expires_at)
    )
    db.session.commit()
    return RefreshResponse(access_token=create_access_token(str(session_id)))


def end_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()


def _is_token_revoked(_header: dict[str, Any], claims: dict[str, Any]) -> bool:
    """Looks up the token's session, and keeps its user for `get_authenticated_user_id`."""
    parameters = {"session_id": UUID(claims["sub"]), "now": get_current_time()}
    g.user_id = db.session.connection().scalar(SESSION_USER_ID_QUERY, parameters)
    return g.user_id is None


def _reject_token(*_details: object) -> Response:
    return build_error_response(UnauthorizedError())
