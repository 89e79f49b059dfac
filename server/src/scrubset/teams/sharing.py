"""Applies membership changes to a team's cards.

The caller holds the team's lock, passes the returned entries to `append_sync_entries` and commits.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from scrubset.cards.models import Card
from scrubset.database import db
from scrubset.sync.notifications import notify_after_commit
from scrubset.sync.records import FeedEntry
from scrubset.sync.team_access import read_team_roles
from scrubset.teams.models import Team, TeamMember


def insert_viewer(team_id: UUID, user_id: UUID) -> list[FeedEntry]:
    db.session.add(TeamMember(team_id=team_id, user_id=user_id, role="viewer"))
    notify_after_commit([user_id])
    return _build_entries([user_id], _read_card_ids(team_id))


def delete_member(team_id: UUID, user_id: UUID) -> list[FeedEntry]:
    """The member loses the team's cards, and their own cards become private."""
    entries = _build_entries([user_id], _read_card_ids(team_id))
    unshared_card_ids = db.session.scalars(
        update(Card)
        .where(Card.team_id == team_id, Card.owner_id == user_id)
        .values(team_id=None)
        .returning(Card.id)
    ).all()
    db.session.execute(
        delete(TeamMember).where(TeamMember.team_id == team_id, TeamMember.user_id == user_id)
    )
    notify_after_commit([user_id])
    return entries + _build_entries(read_member_ids(team_id), unshared_card_ids)


def delete_team(team_id: UUID) -> list[FeedEntry]:
    """The foreign keys delete the memberships and make the team's cards private."""
    member_ids = read_member_ids(team_id)
    entries = _build_entries(member_ids, _read_card_ids(team_id))
    db.session.execute(delete(Team).where(Team.id == team_id))
    notify_after_commit(member_ids)
    return entries


def read_member_ids(team_id: UUID) -> Collection[UUID]:
    return read_team_roles([team_id])[team_id].keys()


def _read_card_ids(team_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(select(Card.id).where(Card.team_id == team_id)).all()


def _build_entries(user_ids: Collection[UUID], card_ids: Collection[UUID]) -> list[FeedEntry]:
    return [FeedEntry(user_id, "card", card_id) for user_id in user_ids for card_id in card_ids]
