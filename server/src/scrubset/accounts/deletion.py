from collections import defaultdict
from uuid import UUID

from sqlalchemy import delete, select, update

from scrubset.accounts.models import User
from scrubset.auth.models import SignInCode
from scrubset.cards.models import Card
from scrubset.database import db
from scrubset.sync.deferred_entries import defer_card_entries
from scrubset.sync.feed import request_pulls
from scrubset.sync.locks import lock_teams, lock_user
from scrubset.sync.notifications import notify_after_commit
from scrubset.sync.team_access import read_card_team_ids
from scrubset.teams.queries import read_team_ids
from scrubset.teams.sharing import delete_member, delete_team, read_member_ids


def delete_user(user: User) -> None:
    """Deletes `user` in one transaction. Foreign keys cascade to every row that they own."""
    lock_user(user.id, is_exclusive=True)
    edited_card_ids = db.session.scalars(select(Card.id).where(Card.updated_by_id == user.id)).all()
    joined_team_ids = read_team_ids(user.id)
    teams = lock_teams(joined_team_ids | read_card_team_ids(edited_card_ids))

    affected_user_ids = _anonymize_edits(user.id)
    for team in teams:
        if team.owner_id == user.id:
            affected_user_ids |= delete_team(team.id)
        elif team.id in joined_team_ids:
            affected_user_ids |= delete_member(team.id, user.id)

    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
    request_pulls(affected_user_ids - {user.id})
    # The user's other devices pull, and learn from the 401 that their sessions have ended.
    notify_after_commit([user.id])
    db.session.commit()


def _anonymize_edits(user_id: UUID) -> set[UUID]:
    """Removes the user's id and name from other owners' cards. Returns the users who see those."""
    cards = db.session.execute(
        update(Card)
        .where(Card.updated_by_id == user_id, Card.owner_id != user_id)
        .values(updated_by_id=None, updated_by_name=None)
        .returning(Card.id, Card.owner_id, Card.team_id)
    )
    card_ids_by_owner_and_team = defaultdict(list)
    for card in cards:
        card_ids_by_owner_and_team[card.owner_id, card.team_id].append(card.id)

    affected_user_ids: set[UUID] = set()
    for (owner_id, team_id), card_ids in card_ids_by_owner_and_team.items():
        reader_ids = read_member_ids(team_id) if team_id else {owner_id}
        defer_card_entries(reader_ids, card_ids)
        affected_user_ids |= reader_ids
    return affected_user_ids
