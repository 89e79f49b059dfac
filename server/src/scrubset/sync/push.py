from collections.abc import Mapping, Sequence
from uuid import UUID

from scrubset.accounts.plan_rules import is_paid_plan_active
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.sync.batch import ChangeBatch, get_record_ids
from scrubset.sync.cursors import require_current_epoch
from scrubset.sync.echoes import VersionsByCard, find_echo_versions
from scrubset.sync.locks import MAX_RECORD_LOCKS, LockedCards, LockedUser, lock_user, try_lock_cards
from scrubset.sync.outcomes import build_invalid_result
from scrubset.sync.schemas import Change, InvalidChange, PushRequest, PushResponse, PushResult
from scrubset.sync.state import CardState, Sender
from scrubset.sync.team_access import read_card_team_ids


def apply_push(user_id: UUID, push: PushRequest) -> tuple[PushResponse, VersionsByCard]:
    """Commits the valid changes in order. Returns one result per change, and the echoes."""
    changes = [change for change in push.changes if not isinstance(change, InvalidChange)]
    results: dict[UUID, PushResult] = {}
    stored_cards: dict[UUID, CardState] = {}
    # Without a valid change, an empty batch checks the cursor and ends the transaction.
    for offset in range(0, max(len(changes), 1), MAX_RECORD_LOCKS):
        batch = changes[offset : offset + MAX_RECORD_LOCKS]
        batch_results, cards = _commit_batch(user_id, batch, push.cursor)
        results.update(batch_results)
        stored_cards.update(cards)

    response = PushResponse(
        results=[
            build_invalid_result(change)
            if isinstance(change, InvalidChange)
            else results[change.mutation_id]
            for change in push.changes
        ]
    )
    return response, find_echo_versions(changes, stored_cards)


def _commit_batch(
    user_id: UUID, changes: Sequence[Change], cursor: str | None
) -> tuple[Mapping[UUID, PushResult], Mapping[UUID, CardState]]:
    """Returns the results by mutation id, and the committed cards by id."""
    user, (cards, roles_by_team) = _lock_batch(user_id, changes)
    require_current_epoch(cursor, user.sync_epoch)
    team_roles = {
        team_id: roles[user_id] for team_id, roles in roles_by_team.items() if user_id in roles
    }
    now = get_current_time()
    has_paid_plan = is_paid_plan_active(user.plan, user.plan_expires_at, now)
    sender = Sender(user_id, user.display_name, has_paid_plan, team_roles)
    results = ChangeBatch(changes, sender, cards, roles_by_team).apply_changes(now)
    db.session.commit()
    return results, cards.states


def _lock_batch(user_id: UUID, changes: Sequence[Change]) -> tuple[LockedUser, LockedCards]:
    card_ids = get_record_ids(changes, "card")
    other_record_ids = {change.id for change in changes} - card_ids
    # The pushed teams nearly always include the stored ones, so only a retry reads those.
    team_ids = {
        change.data.team_id for change in changes if change.type == "card" and change.data.team_id
    }
    while True:
        user = lock_user(user_id)
        if locked_cards := try_lock_cards(card_ids, team_ids, other_record_ids):
            return user, locked_cards
        team_ids |= read_card_team_ids(card_ids)
