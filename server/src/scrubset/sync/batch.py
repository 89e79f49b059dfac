"""Applies several changes in one transaction, with one read and one write per table."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from scrubset.cards.conflict_rules import resolve_card_change
from scrubset.cases.merge_rules import resolve_merged_change
from scrubset.sync.feed import append_sync_entries
from scrubset.sync.mutation_log import MutationLog
from scrubset.sync.records import FeedEntry, RecordType
from scrubset.sync.schemas import CardChange, CaseChange, Change, MilestoneChange, PushResult
from scrubset.sync.state import CardState, MergedState, Resolution, Sender
from scrubset.sync.tables import CASE_TABLE, MILESTONE_TABLE, WorkingSet
from scrubset.sync.team_access import RolesByTeam, build_card_entries


def get_record_ids(changes: Sequence[Change], record_type: RecordType) -> set[UUID]:
    return {change.id for change in changes if change.type == record_type}


class ChangeBatch:
    """Create it while holding the locks of all records of `changes`, and of their teams."""

    def __init__(
        self,
        changes: Sequence[Change],
        sender: Sender,
        cards: WorkingSet[CardState],
        roles_by_team: RolesByTeam,
    ) -> None:
        self._changes = changes
        self._sender = sender
        self._roles_by_team = roles_by_team
        self._cards = cards
        self._cases = WorkingSet(CASE_TABLE, get_record_ids(changes, "case"))
        self._milestones = WorkingSet(MILESTONE_TABLE, get_record_ids(changes, "milestone"))
        self._mutation_log = MutationLog(sender.id, [change.mutation_id for change in changes])
        self._feed_entries: list[FeedEntry] = []

    def apply_changes(self, now: datetime) -> Mapping[UUID, PushResult]:
        """Returns the results by mutation id. The caller commits."""
        for change in self._changes:
            # A device skips pulled records that have a queued change, so each is sent again.
            self._feed_entries.append(FeedEntry(self._sender.id, change.type, change.id))
            if change.mutation_id in self._mutation_log.results:
                continue
            resolution = (
                self._apply_card_change(change, now)
                if change.type == "card"
                else self._apply_merged_change(change, now)
            )
            self._mutation_log.add_result(change.mutation_id, resolution, now)

        self._cards.flush_writes()
        self._cases.flush_writes()
        self._milestones.flush_writes()
        self._mutation_log.flush_writes()
        append_sync_entries(self._feed_entries)
        return self._mutation_log.results

    def _apply_card_change(self, change: CardChange, now: datetime) -> Resolution[CardState]:
        stored = self._cards.states.get(change.id)
        resolution = resolve_card_change(stored, change, self._sender, now, copy_id=uuid4())
        if resolution.record and resolution.record != stored:
            self._put_card(resolution.record)
            if stored:
                # The members of a team that the card has left must pull its removal.
                self._feed_entries += build_card_entries(stored, self._roles_by_team)
        if resolution.conflicted_copy:
            self._put_card(resolution.conflicted_copy)
        return resolution

    def _put_card(self, card: CardState) -> None:
        self._cards.put_state(card)
        self._feed_entries += build_card_entries(card, self._roles_by_team)

    def _apply_merged_change(
        self, change: CaseChange | MilestoneChange, now: datetime
    ) -> Resolution[MergedState]:
        records = self._cases if change.type == "case" else self._milestones
        stored = records.states.get(change.id)
        resolution = resolve_merged_change(stored, change, self._sender.id, now)
        if resolution.record and resolution.record != stored:
            records.put_state(resolution.record)
        return resolution
