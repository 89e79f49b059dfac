"""The fake's state. No view yields to another greenlet, so it needs no locks."""

from collections import defaultdict
from dataclasses import dataclass, field
from itertools import count
from uuid import UUID, uuid4

from flask import current_app

from dev.server.sign_in_codes import SignInCodeLog
from scrubset.accounts.schemas import UserResponse
from scrubset.card_templates.schemas import TemplateResponse
from scrubset.sync.records import FeedEntry, RecordType
from scrubset.sync.schemas import PushResult
from scrubset.sync.state import CardState, MergedState
from scrubset.sync.team_access import RolesByTeam, build_card_entries


@dataclass(frozen=True)
class StoredTeam:
    id: UUID
    name: str
    owner_id: UUID
    invite_code: str


@dataclass(frozen=True)
class StoredTemplate:
    author_id: UUID
    response: TemplateResponse
    search_words: list[str]
    downloader_ids: set[UUID] = field(default_factory=set)


class Store:
    def __init__(self) -> None:
        self.epoch = uuid4()
        self.code_log = SignInCodeLog()
        self.unused_codes: set[tuple[str, str]] = set()
        self.users: dict[UUID, UserResponse] = {}
        self.user_ids_by_session: dict[str, UUID] = {}
        self.teams: dict[UUID, StoredTeam] = {}
        self.roles_by_team: RolesByTeam = {}
        self.templates: dict[UUID, StoredTemplate] = {}
        self.cards: dict[UUID, CardState] = {}
        self.merged_records: dict[tuple[RecordType, UUID], MergedState] = {}
        self.change_results: dict[tuple[UUID, UUID], PushResult] = {}
        # Maps each entry of a user's feed to its sequence number, in ascending order.
        self.feeds: defaultdict[UUID, dict[FeedEntry, int]] = defaultdict(dict)
        self._sequence_numbers = count(1)

    def append_entries(self, *entries: FeedEntry) -> None:
        for entry in entries:
            self.feeds[entry.user_id].pop(entry, None)
            self.feeds[entry.user_id][entry] = next(self._sequence_numbers)

    def put_card(self, card: CardState) -> None:
        if card.id in self.cards:
            self.delete_card(card.id)
        self.cards[card.id] = card
        self.append_entries(*build_card_entries(card, self.roles_by_team))

    def delete_card(self, card_id: UUID) -> None:
        self.append_entries(*build_card_entries(self.cards.pop(card_id), self.roles_by_team))


def get_store() -> Store:
    store: Store = current_app.extensions["store"]
    return store
