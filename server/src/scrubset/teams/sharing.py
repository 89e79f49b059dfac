"""Applies membership changes to a team's cards.

The caller holds the team's lock, passes the returned user ids to `request_pulls` and commits.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from scrubset.cards.models import Card
from scrubset.database import db
from scrubset.sync.deferred_entries import defer_card_entries
from scrubset.sync.team_access import read_team_roles
from scrubset.teams.models import Team, TeamMember


def insert_viewer(team_id: UUID, user_id: UUID) -> set[UUID]:
    db.session.add(TeamMember(team_id=team_id, user_id=user_id, role="viewer"))
    defer_card_entries([user_id], _read_card_ids(team_id))
    return {user_id}


def delete_member(team_id: UUID, user_id: UUID) -> set[UUID]:
    """The member loses the team's cards, and their own cards become private."""
    defer_card_entries([user_id], _read_card_ids(team_id))
    unshared_card_ids = db.session.scalars(
        update(Card)
        .where(Card.team_id == team_id, Card.owner_id == user_id)
        .values(team_id=None)
        .returning(Card.id)
    ).all()
    db.session.execute(
        delete(TeamMember).where(TeamMember.team_id == team_id, TeamMember.user_id == user_id)
    )
    if not unshared_card_ids:
        return {user_id}
    member_ids = read_member_ids(team_id)
    defer_card_entries(member_ids, unshared_card_ids)
    return {user_id, *member_ids}


def delete_team(team_id: UUID) -> set[UUID]:
    """The foreign keys delete the memberships and make the team's cards private."""
    member_ids = read_member_ids(team_id)
    defer_card_entries(member_ids, _read_card_ids(team_id))
    db.session.execute(delete(Team).where(Team.id == team_id))
    return member_ids


def read_member_ids(team_id: UUID) -> set[UUID]:
    return set(read_team_roles([team_id])[team_id])


def _read_card_ids(team_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(select(Card.id).where(Card.team_id == team_id)).all()
