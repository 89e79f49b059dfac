from datetime import UTC, datetime
from typing import get_args

import click
from flask import Blueprint
from sqlalchemy import select

from scrubset.accounts.models import User
from scrubset.accounts.plan_rules import Plan
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.plans.service import grant_plan

blueprint = Blueprint("plans", __name__)
blueprint.cli.help = "Manage users' plans."


@blueprint.cli.command("grant")
@click.argument("email")
@click.argument("plan", type=click.Choice(get_args(Plan)))
@click.option(
    "--expires-at",
    type=click.DateTime(),
    help="UTC date or time at which a paid plan ends. Without it, the plan never expires.",
)
def grant_plan_by_email(email: str, plan: Plan, expires_at: datetime | None) -> None:
    """Set the plan of the account with EMAIL. Granting "free" revokes a paid plan."""
    if plan == "free" and expires_at:
        raise click.UsageError('--expires-at does not apply to the plan "free"')
    user = db.session.scalar(select(User).where(User.email == email.strip().lower()))
    if user is None:
        raise click.ClickException(f"No account has the email {email}; its user must sign in first")

    expiry = expires_at.replace(tzinfo=UTC) if expires_at else None
    grant_plan(user, plan, expiry)
    expiry_text = f"expires {expiry.isoformat()}" if expiry else "no expiry"
    click.echo(f"{user.email}: {plan}, {expiry_text}")
    if expiry and expiry <= get_current_time():
        click.echo("Warning: --expires-at is in the past, so the plan is not active", err=True)
