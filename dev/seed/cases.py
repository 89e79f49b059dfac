"""Generates a login's cases, from six months ago to two weeks ahead."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random

from dev.seed.client import JsonObject, SeedClient
from dev.seed.logins import Login

PAST_DAY_COUNT = 183
FUTURE_DAY_COUNT = 14
FIRST_START_TIME = time(7, 30)
TURNOVER_MINUTES = 45
OPERATING_ROOM_COUNT = 6
DEFAULT_DURATION_MINUTES = 90
DURATION_MINUTES_BY_SPECIALTY = {"ENT": 45, "Urology": 60, "Orthopedics": 135, "Vascular": 150}
# The fraction of the time in the room at which each milestone occurs.
MILESTONE_FRACTIONS = {
    "in_room": 0.0,
    "time_out": 0.2,
    "incision": 0.23,
    "closure": 0.85,
    "out_room": 1.0,
}
# Reviews mark these as unused, so that some cards show a suggestion to hold them.
RARELY_USED_LIBRARY_ITEM_IDS = ("anti-fog-solution", "peanut-sponge", "bovie-tip-extended")
UNUSED_ITEM_PROBABILITY = 0.9
COLLEAGUE_NAMES_BY_ROLE = {
    "Anesthesia": ("Dr. Novak", "Dr. Ito"),
    "First assist": ("Chris Adeyemi", "Maya Torres"),
}


@dataclass(frozen=True)
class SampleCase:
    # Determines the case's id and seeds its random values.
    name: str
    card: JsonObject
    or_name: str
    start_at: datetime
    duration_min: int


def seed_cases(client: SeedClient, login: Login, now: datetime) -> None:
    """Adds the cases that the account lacks, so the schedule follows the current date."""
    records = client.pull_records()
    stored_ids = {record["id"] for record in records}
    card_names = login.private_card_names + login.shared_card_names
    card_ids = {client.derive_id(name) for name in card_names}
    cards = [record for record in records if record["id"] in card_ids]
    if not cards:
        return
    cards.sort(key=lambda card: card["data"]["procedure"])
    changes: list[JsonObject] = []
    for day in _list_workdays(login, now.astimezone().date()):
        for case in _generate_day_cases(day, cards):
            if client.derive_id(case.name) not in stored_ids:
                changes += _build_changes(client, login, case, now)
    client.push_changes(changes)


def _list_workdays(login: Login, today: date) -> list[date]:
    offsets = range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1)
    days = (today + timedelta(days=offset) for offset in offsets)
    return [day for day in days if day == today or day.weekday() in login.workdays]


def _generate_day_cases(day: date, cards: Sequence[JsonObject]) -> Iterator[SampleCase]:
    random = Random(day.toordinal())
    or_name = f"OR {random.randint(1, OPERATING_ROOM_COUNT)}"
    start_at = datetime.combine(day, FIRST_START_TIME).astimezone()
    for index, card in enumerate(random.choices(cards, k=random.randint(2, 4))):
        specialty = card["data"]["specialty"]
        duration_min = DURATION_MINUTES_BY_SPECIALTY.get(specialty, DEFAULT_DURATION_MINUTES)
        yield SampleCase(f"cases/{day}/{index}", card, or_name, start_at, duration_min)
        start_at += timedelta(minutes=duration_min + TURNOVER_MINUTES)


def _build_changes(
    client: SeedClient, login: Login, case: SampleCase, now: datetime
) -> Iterator[JsonObject]:
    random = Random(case.name)
    past_milestone_times = {
        milestone_type: at
        for milestone_type, at in _generate_milestone_times(case, random).items()
        if at <= now
    }
    data = _build_scheduled_case(login, case, random)
    if "out_room" in past_milestone_times:
        data |= _build_completion(case, past_milestone_times["out_room"], random)
    elif past_milestone_times:
        data["status"] = "in_progress"
    yield client.build_creation("case", case.name, data, now)
    for milestone_type, at in past_milestone_times.items():
        milestone = {"caseId": client.derive_id(case.name), "type": milestone_type, "at": at}
        yield client.build_creation("milestone", f"{case.name}/{milestone_type}", milestone, at)


def _generate_milestone_times(case: SampleCase, random: Random) -> dict[str, datetime]:
    in_room_at = case.start_at + timedelta(minutes=random.randint(-5, 12))
    actual_minutes = case.duration_min * random.uniform(0.8, 1.15)
    return {
        milestone_type: in_room_at + timedelta(minutes=round(actual_minutes * fraction))
        for milestone_type, fraction in MILESTONE_FRACTIONS.items()
    }


def _build_scheduled_case(login: Login, case: SampleCase, random: Random) -> JsonObject:
    return {
        **{field: case.card["data"][field] for field in ("procedure", "surgeonName", "specialty")},
        "cardId": case.card["id"],
        "ownerRole": "First scrub" if login.role == "tech" else "Circulator",
        "startAt": case.start_at,
        "durationMin": case.duration_min,
        "orName": case.or_name,
        "members": [
            {"name": random.choice(names), "role": role}
            for role, names in COLLEAGUE_NAMES_BY_ROLE.items()
        ],
    }


def _build_completion(case: SampleCase, completed_at: datetime, random: Random) -> JsonObject:
    unused_item_ids = [
        item["id"]
        for item in case.card["data"]["items"]
        if item["libraryItemId"] in RARELY_USED_LIBRARY_ITEM_IDS
        and random.random() < UNUSED_ITEM_PROBABILITY
    ]
    return {
        "status": "completed",
        "completedAt": completed_at,
        "reviewedAt": completed_at,
        "unusedItemIds": unused_item_ids,
    }
