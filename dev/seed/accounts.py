"""Creates the test logins with their team, cards, templates and cases."""

from datetime import datetime, timedelta

import click
from flask import Flask

from dev.seed.cases import seed_cases
from dev.seed.client import JsonObject, SeedClient
from dev.seed.logins import LOGINS, TEAM_OWNER, Login
from dev.seed.sample_cards import read_sample_card
from scrubset.clock import get_current_time

TEAM_NAME = "Main OR team"
DOWNLOADER_COUNT = 6


def seed_accounts(app: Flask) -> None:
    """Once the logins exist, a run only adds missing cases, so a developer's changes survive."""
    now = get_current_time()
    owner = SeedClient(app, TEAM_OWNER.email)
    if not owner.pull_records():
        _create_logins(app, owner, now)
    for login in LOGINS:
        if login.workdays:
            seed_cases(SeedClient(app, login.email), login, now)
    click.echo(f"Test logins: {', '.join(login.email for login in LOGINS)}")


def _create_logins(app: Flask, owner: SeedClient, now: datetime) -> None:
    _purchase_premium(owner)
    team = owner.send_request("POST", "/teams", {"id": owner.derive_id("team"), "name": TEAM_NAME})
    template_ids = []
    for login in LOGINS:
        client = SeedClient(app, login.email)
        is_new_account = client.user["displayName"] == ""
        profile = {"displayName": login.display_name, "role": login.role}
        client.send_request("PATCH", "/account", profile)
        # Joining, sharing and publishing need a paid plan, so `login.plan` is set last.
        _purchase_premium(client)
        if login.team_role in ("editor", "viewer"):
            client.send_request("POST", "/teams/join", {"inviteCode": team["inviteCode"]})
            member_path = f"/teams/{team['id']}/members/{client.user['id']}"
            owner.send_request("PATCH", member_path, {"role": login.team_role})
        if is_new_account:
            _push_cards(client, login, team, now)
            template_ids += [_publish_card(client, name) for name in login.published_card_names]
        expires_at = now + timedelta(days=login.days_until_plan_expiry)
        client.send_request("POST", "/dev/purchases", {"plan": login.plan, "expiresAt": expires_at})
    _download_templates(app, template_ids)


def _purchase_premium(client: SeedClient) -> None:
    client.send_request("POST", "/dev/purchases", {"plan": "premium"})


def _push_cards(client: SeedClient, login: Login, team: JsonObject, now: datetime) -> None:
    changes = []
    for index, name in enumerate(login.shared_card_names + login.private_card_names):
        # Gives each card a different age.
        updated_at = now - timedelta(days=3 + 20 * index)
        team_id = team["id"] if name in login.shared_card_names else None
        data = read_sample_card(name) | {"teamId": team_id}
        changes.append(client.build_creation("card", name, data, updated_at))
    client.push_changes(changes)


def _publish_card(client: SeedClient, name: str) -> str:
    card = read_sample_card(name)
    template_id = client.derive_id(f"{name}/template")
    body = {
        "id": template_id,
        "sourceCardId": client.derive_id(name),
        "title": card["procedure"],
        "specialty": card["specialty"],
        "payload": card | {"notes": ""},
    }
    client.send_request("POST", "/templates", body)
    return template_id


def _download_templates(app: Flask, template_ids: list[str]) -> None:
    """Gives the templates different download counts."""
    for index in range(DOWNLOADER_COUNT):
        client = SeedClient(app, f"downloader-{index}@example.com")
        _purchase_premium(client)
        for template_id in template_ids[: index + 1]:
            body = {"cardId": client.derive_id(template_id)}
            client.send_request("POST", f"/templates/{template_id}/download", body)
