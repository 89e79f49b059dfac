import secrets
from dataclasses import replace
from typing import Any
from uuid import uuid4

from flask import Blueprint, Flask, Response
from flask_jwt_extended import (
    JWTManager,
    create_access_token,
    create_refresh_token,
    get_jwt_identity,
)

from dev.fake_api.senders import get_user
from dev.fake_api.store import get_store
from dev.server.loopback import require_loopback_request
from dev.server.schemas import PurchaseRequest
from scrubset.accounts.schemas import UpdateAccountRequest, UserResponse
from scrubset.api import NO_CONTENT, NoContent, api_operation
from scrubset.auth.schemas import (
    CODE_LENGTH,
    RefreshResponse,
    SignInCodeRequest,
    SignInResponse,
    VerifyCodeRequest,
)
from scrubset.auth.sessions import UnauthorizedError
from scrubset.errors import ApiError, build_error_response

blueprint = Blueprint("accounts", __name__)


def init_tokens(app: Flask) -> None:
    app.config["JWT_SECRET_KEY"] = secrets.token_hex()
    manager = JWTManager(app)
    manager.user_lookup_loader(_find_session_user)
    manager.unauthorized_loader(_reject_token)
    manager.invalid_token_loader(_reject_token)
    manager.expired_token_loader(_reject_token)
    manager.user_lookup_error_loader(_reject_token)


@blueprint.post("/auth/code")
@api_operation({204: None}, token_type=None)
def request_code(json: SignInCodeRequest) -> NoContent:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    get_store().unused_codes.add((json.email, code))
    get_store().code_log.record_code(json.email, code)
    return NO_CONTENT


@blueprint.post("/auth/verify")
@api_operation({200: SignInResponse}, token_type=None)
def verify_code(json: VerifyCodeRequest) -> SignInResponse:
    if (json.email, json.code) not in get_store().unused_codes:
        raise ApiError(401, "invalid_code", "code is wrong or already used")
    get_store().unused_codes.remove((json.email, json.code))
    return _start_session(json.email)


@blueprint.post("/auth/refresh")
@api_operation({200: RefreshResponse}, token_type="refresh")
def refresh_access_token() -> RefreshResponse:
    return RefreshResponse(access_token=create_access_token(get_jwt_identity()))


@blueprint.post("/auth/logout")
@api_operation({204: None}, token_type="refresh")
def revoke_session() -> NoContent:
    del get_store().user_ids_by_session[get_jwt_identity()]
    return NO_CONTENT


@blueprint.get("/account")
@api_operation({200: UserResponse})
def get_account() -> UserResponse:
    return get_user()


@blueprint.patch("/account")
@api_operation({200: UserResponse})
def update_account(json: UpdateAccountRequest) -> UserResponse:
    return _update_user(**json.model_dump(by_alias=False, exclude_none=True))


@blueprint.delete("/account")
@api_operation({204: None})
def delete_account() -> NoContent:
    store, user_id = get_store(), get_user().id
    owned_team_ids = {team.id for team in store.teams.values() if team.owner_id == user_id}
    for card in list(store.cards.values()):
        if card.owner_id == user_id:
            store.delete_card(card.id)
        elif card.team_id in owned_team_ids:
            store.put_card(replace(card, team_id=None))
    for team_id in owned_team_ids:
        del store.teams[team_id], store.roles_by_team[team_id]
    for roles in store.roles_by_team.values():
        roles.pop(user_id, None)
    for template_id, template in list(store.templates.items()):
        if template.author_id == user_id:
            del store.templates[template_id]
    del store.users[user_id]
    return NO_CONTENT


@blueprint.post("/dev/purchases")
@api_operation({200: UserResponse})
def complete_purchase(json: PurchaseRequest) -> UserResponse:
    return _update_user(plan=json.plan, plan_expires_at=json.get_expiry())


@blueprint.post("/dev/sessions")
@api_operation({200: SignInResponse}, token_type=None)
def create_session(json: SignInCodeRequest) -> SignInResponse:
    require_loopback_request()
    return _start_session(json.email)


def _update_user(**fields: object) -> UserResponse:
    user = get_user().model_copy(update=fields)
    get_store().users[user.id] = user
    return user


def _start_session(email: str) -> SignInResponse:
    store = get_store()
    new_user = UserResponse(
        id=uuid4(), email=email, display_name="", role="other", plan="free", plan_expires_at=None
    )
    user = next((user for user in store.users.values() if user.email == email), new_user)
    session_id = str(uuid4())
    store.users[user.id] = user
    store.user_ids_by_session[session_id] = user.id
    return SignInResponse(
        access_token=create_access_token(session_id),
        refresh_token=create_refresh_token(session_id),
        user=user,
    )


def _find_session_user(_header: object, claims: dict[str, Any]) -> UserResponse | None:
    user_id = get_store().user_ids_by_session.get(claims["sub"])
    return get_store().users.get(user_id) if user_id else None


def _reject_token(*_details: object) -> Response:
    return build_error_response(UnauthorizedError())
