"""Shows sign-in codes to the developer, and lets tests read them."""

import click
from flask import Blueprint, request
from werkzeug.exceptions import NotFound

from dev.server.loopback import require_loopback_request


class SignInCodeLog:
    def __init__(self) -> None:
        self.latest_codes_by_email: dict[str, str] = {}

    def record_code(self, email: str, code: str) -> None:
        self.latest_codes_by_email[email] = code
        click.echo(f"Sign-in code for {email}: {code}")


def create_code_blueprint(code_log: SignInCodeLog) -> Blueprint:
    blueprint = Blueprint("sign_in_codes", __name__)

    @blueprint.get("/dev/sign-in-code")
    def get_latest_code() -> dict[str, str]:
        require_loopback_request()
        email = request.args["email"].strip().lower()
        if email not in code_log.latest_codes_by_email:
            raise NotFound(f"No sign-in code was received for {email}")
        return {"code": code_log.latest_codes_by_email[email]}

    return blueprint
