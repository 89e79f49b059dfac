from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from scrubset.cards.conflict_rules import resolve_card_change
from scrubset.cases.merge_rules import resolve_merged_change
from scrubset.sync.schemas import CardChange, CaseChange
from scrubset.sync.state import Sender
from tests.support.changes import build_new_card, build_new_case, generate_id

CREATED_AT = datetime(2026, 3, 2, tzinfo=UTC)
NOW = CREATED_AT + timedelta(days=1)
TEAM_ID = uuid4()
OWNER = Sender(uuid4(), "Owner", has_paid_plan=True, team_roles={TEAM_ID: "owner"})
PICK_KEYS = [f"{generate_id()}:open", f"{generate_id()}:hold"]

property_settings = settings(
    deadline=None, suppress_health_check=[HealthCheck.too_slow], max_examples=200
)
timestamps = st.integers(1, 600).map(lambda minutes: CREATED_AT + timedelta(minutes=minutes))
card_fields = {
    "notes": st.sampled_from(["A", "B"]),
    "teamId": st.sampled_from([None, TEAM_ID]),
    "deletedAt": st.sampled_from([None, NOW]),
}
senders = st.builds(
    Sender,
    id=st.sampled_from([OWNER.id, uuid4()]),
    display_name=st.just("Sender"),
    team_roles=st.dictionaries(
        st.just(TEAM_ID), st.sampled_from(["owner", "editor", "viewer"]), max_size=1
    ),
)


@st.composite
def generate_card_scenario(draw):
    """Returns a stored card, a change to it that names content, the sender and the resolution."""
    creation = CardChange.model_validate(
        build_new_card(**draw(st.fixed_dictionaries(card_fields))) | {"updatedAt": draw(timestamps)}
    )
    stored = replace(resolve_card_change(None, creation, OWNER, NOW, uuid4()).record, version=2)
    envelope = {
        "id": stored.id,
        "baseVersion": draw(st.integers(-1, 3)),
        "updatedAt": draw(timestamps),
        "changedFields": ["notes", *draw(st.sets(st.sampled_from(["teamId", "deletedAt"])))],
    }
    change = CardChange.model_validate(
        build_new_card(**draw(st.fixed_dictionaries(card_fields))) | envelope
    )
    sender = draw(senders)
    return stored, change, sender, resolve_card_change(stored, change, sender, NOW, uuid4())


def get_surviving_notes(resolution):
    cards = filter(None, [resolution.record, resolution.conflicted_copy])
    return [card.content["notes"] for card in cards]


@property_settings
@given(generate_card_scenario())
def test_pushed_content_survives_exactly_once(scenario):
    _stored, change, _sender, resolution = scenario

    assert get_surviving_notes(resolution).count(change.data.notes) == 1


@property_settings
@given(generate_card_scenario())
def test_stored_content_is_discarded_only_by_a_change_based_on_it(scenario):
    stored, change, _sender, resolution = scenario

    is_discarded = stored.content["notes"] not in get_surviving_notes(resolution)

    assert not is_discarded or change.base_version == stored.version


@property_settings
@given(generate_card_scenario())
def test_version_counts_content_changes(scenario):
    stored, _change, _sender, resolution = scenario

    is_content_changed = resolution.record.content != stored.content

    assert resolution.record.version == stored.version + int(is_content_changed)


@property_settings
@given(generate_card_scenario())
def test_only_the_owner_or_a_paid_editor_changes_a_card(scenario):
    stored, _change, sender, resolution = scenario

    is_editor = sender.team_roles.get(stored.team_id) in ("owner", "editor")
    is_authorized = sender.id == stored.owner_id or (is_editor and sender.has_paid_plan)

    assert is_authorized or resolution.record == stored


@st.composite
def generate_stale_case_change(draw):
    updated_at = draw(timestamps)
    status = draw(st.sampled_from(["scheduled", "in_progress", "completed", "cancelled"]))
    change = build_new_case(
        orName=draw(st.sampled_from(["OR 1", "OR 2"])),
        status=status,
        completedAt=updated_at if status == "completed" else None,
        pickStatuses=draw(
            st.dictionaries(st.sampled_from(PICK_KEYS), st.sampled_from(["picked", "missing"]))
        ),
    )
    paths = ["orName", "status", "completedAt", *(f"pickStatuses.{key}" for key in PICK_KEYS)]
    changed_fields = draw(st.lists(st.sampled_from(paths), min_size=1, unique=True))
    return CaseChange.model_validate(
        change | {"updatedAt": updated_at, "changedFields": changed_fields}
    )


concurrent_case_changes = st.lists(
    generate_stale_case_change(), min_size=2, max_size=5, unique_by=lambda change: change.updated_at
)


def merge_case_changes(changes):
    creation = CaseChange.model_validate(build_new_case() | {"updatedAt": CREATED_AT})
    record = None
    for change in [creation, *changes]:
        record = resolve_merged_change(record, change, OWNER.id, NOW).record
    return record.content


@property_settings
@given(concurrent_case_changes, st.data())
def test_merge_result_is_independent_of_arrival_order(changes, data):
    permutation = data.draw(st.permutations(changes))

    assert merge_case_changes(permutation) == merge_case_changes(changes)


@property_settings
@given(concurrent_case_changes)
def test_merge_is_idempotent(changes):
    assert merge_case_changes(changes + changes) == merge_case_changes(changes)


@property_settings
@given(concurrent_case_changes)
def test_completed_at_is_set_exactly_when_the_merged_case_is_completed(changes):
    content = merge_case_changes(changes)

    assert (content["status"] == "completed") == (content["completed_at"] is not None)
