from uuid import UUID

from sqlalchemy import delete, select, update

from scrubset.accounts.models import User
from scrubset.auth.models import SignInCode
from scrubset.cards.models import Card
from scrubset.database import db
from scrubset.sync.feed import append_sync_entries
from scrubset.sync.locks import lock_teams, lock_user
from scrubset.sync.notifications import notify_after_commit
from scrubset.sync.records import FeedEntry
from scrubset.sync.tables import CARD_TABLE
from scrubset.sync.team_access import build_card_entries, read_card_team_ids, read_team_roles
from scrubset.teams.queries import read_team_ids
from scrubset.teams.sharing import delete_member, delete_team


def delete_user(user: User) -> None:
    """Deletes `user` in one transaction. Foreign keys cascade to every row that they own."""
    lock_user(user.id, is_exclusive=True)
    edited_card_ids = db.session.scalars(select(Card.id).where(Card.updated_by_id == user.id)).all()
    joined_team_ids = read_team_ids(user.id)
    teams = lock_teams(joined_team_ids | read_card_team_ids(edited_card_ids))

    entries = _anonymize_edits(user.id)
    for team in teams:
        if team.owner_id == user.id:
            entries += delete_team(team.id)
        elif team.id in joined_team_ids:
            entries += delete_member(team.id, user.id)

    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
    append_sync_entries(entry for entry in entries if entry.user_id != user.id)
    # The user's other devices pull, and learn from the 401 that their sessions have ended.
    notify_after_commit([user.id])
    db.session.commit()


def _anonymize_edits(user_id: UUID) -> list[FeedEntry]:
    """Removes the user's id and name from the cards of other owners that they edited last."""
    card_ids = db.session.scalars(
        update(Card)
        .where(Card.updated_by_id == user_id, Card.owner_id != user_id)
        .values(updated_by_id=None, updated_by_name=None)
        .returning(Card.id)
    ).all()
    roles_by_team = read_team_roles(read_card_team_ids(card_ids))
    cards = CARD_TABLE.read_states(card_ids).values()
    return [entry for card in cards for entry in build_card_entries(card, roles_by_team)]
