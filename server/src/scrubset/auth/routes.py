from flask import Blueprint, request

from scrubset import limits
from scrubset.api import NO_CONTENT, NoContent, api_operation
from scrubset.auth.schemas import (
    RefreshResponse,
    SignInCodeRequest,
    SignInResponse,
    VerifyCodeRequest,
)
from scrubset.auth.service import issue_sign_in_code, sign_in_with_code
from scrubset.auth.sessions import end_session, extend_session, get_session_id

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
@api_operation(
    {204: None}, errors=[429], token_type=None, max_body_bytes=limits.MAX_SMALL_BODY_BYTES
)
def request_code(json: SignInCodeRequest) -> NoContent:
    """Email a sign-in code, whether or not the account exists."""
    issue_sign_in_code(json.email, request.remote_addr)
    return NO_CONTENT


@blueprint.post("/verify")
@api_operation(
    {200: SignInResponse},
    errors=[401, 429],
    token_type=None,
    max_body_bytes=limits.MAX_SMALL_BODY_BYTES,
)
def verify_code(json: VerifyCodeRequest) -> SignInResponse:
    """Exchange a sign-in code for tokens."""
    return sign_in_with_code(json.email, json.code, request.remote_addr)


@blueprint.post("/refresh")
@api_operation({200: RefreshResponse}, token_type="refresh")
def refresh_access_token() -> RefreshResponse:
    """Issue an access token. The bearer token is the refresh token."""
    return extend_session(get_session_id())


@blueprint.post("/logout")
@api_operation({204: None}, token_type="refresh")
def revoke_session() -> NoContent:
    """End the session. The bearer token is the refresh token."""
    end_session(get_session_id())
    return NO_CONTENT
