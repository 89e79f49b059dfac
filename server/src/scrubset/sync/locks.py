"""Transaction-scoped locks. To avoid deadlocks, every transaction takes them in this order:

1. the acting user's row (`lock_user`);
2. teams (`lock_teams`);
3. records (`lock_records`);
4. feed counters (`append_sync_entries` or `request_pulls`).

Call each function at most once per transaction, with all ids, and read the rows afterwards.
A push that touches a shared card holds its team's lock, so that lock alone excludes pushes to all
of a team's cards.
"""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, bindparam, func, select

from scrubset.accounts.models import User
from scrubset.accounts.plan_rules import Plan
from scrubset.auth.sessions import UnauthorizedError
from scrubset.database import db
from scrubset.sync.models import SyncEpoch
from scrubset.sync.state import CardState
from scrubset.sync.tables import CARD_TABLE, WorkingSet
from scrubset.sync.team_access import RolesByTeam, read_team_roles
from scrubset.teams.models import Team

# Advisory locks share one table, which by default holds about 64 for each allowed connection.
MAX_RECORD_LOCKS = 100

# FOR SHARE and FOR NO KEY UPDATE exclude each other, but neither blocks a foreign-key check.
_user_query = select(
    User.display_name, User.plan, User.plan_expires_at, select(SyncEpoch.epoch).scalar_subquery()
).where(User.id == bindparam("user_id"))
SHARED_USER_LOCK_QUERY = _user_query.with_for_update(read=True)
EXCLUSIVE_USER_LOCK_QUERY = _user_query.with_for_update(key_share=True)

RECORD_LOCK_QUERY = select(
    func.pg_advisory_xact_lock(
        func.unnest(bindparam("lock_keys", type_=ARRAY(BigInteger))).column_valued()
    )
)


class LockedUser(NamedTuple):
    display_name: str
    plan: Plan
    plan_expires_at: datetime | None
    # Read with the user, which saves each push a round trip.
    sync_epoch: UUID


def lock_user(user_id: UUID, *, is_exclusive: bool = False) -> LockedUser:
    """Keeps the account from being deleted, or raises 401 if it already is.

    Account deletion passes `is_exclusive`, which waits for the user's pushes and blocks new ones.
    """
    query = EXCLUSIVE_USER_LOCK_QUERY if is_exclusive else SHARED_USER_LOCK_QUERY
    row = db.session.connection().execute(query, {"user_id": user_id}).one_or_none()
    if row is None:
        raise UnauthorizedError
    return LockedUser(*row)


def lock_teams(team_ids: Collection[UUID]) -> list[Team]:
    """Returns the teams that exist, freshly read."""
    if not team_ids:
        return []
    query = select(Team).where(Team.id.in_(team_ids)).order_by(Team.id).with_for_update()
    return list(db.session.scalars(query.execution_options(populate_existing=True)))


def lock_records(record_ids: Collection[UUID]) -> None:
    """Takes advisory locks, which also cover ids without a row. Pass at most MAX_RECORD_LOCKS."""
    lock_keys = {int.from_bytes(record_id.bytes[8:], signed=True) for record_id in record_ids}
    db.session.connection().execute(RECORD_LOCK_QUERY, {"lock_keys": sorted(lock_keys)})


class LockedCards(NamedTuple):
    cards: WorkingSet[CardState]
    roles_by_team: RolesByTeam


def try_lock_cards(
    card_ids: Collection[UUID], team_ids: Collection[UUID], other_record_ids: Collection[UUID] = ()
) -> LockedCards | None:
    """Locks the teams and then the records, and reads the cards and the teams' members.

    If a card's stored team is not in `team_ids`, rolls back and returns None: locking that team
    now would break the lock order, so the caller must restart its transaction.
    """
    lock_teams(team_ids)
    lock_records([*card_ids, *other_record_ids])
    cards = WorkingSet(CARD_TABLE, card_ids)
    if any(card.team_id and card.team_id not in team_ids for card in cards.states.values()):
        db.session.rollback()
        return None
    return LockedCards(cards, read_team_roles(team_ids))
