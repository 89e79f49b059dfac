"""Builders for the changes of a push, in wire format."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4


def generate_id():
    return str(uuid4())


def build_timestamp(**offset):
    """Returns the current time plus `offset`, given as `timedelta` arguments."""
    time = datetime.now(UTC) + timedelta(**offset)
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_item(**fields):
    return {
        "id": generate_id(),
        "kind": "suture",
        "libraryItemId": None,
        "name": "3-0 Vicryl, SH",
        "quantity": 2,
        "holdQuantity": 0,
        "dose": None,
        "note": None,
        "labelSetId": None,
        **fields,
    }


def build_step(**fields):
    return {"id": generate_id(), "order": 0, "text": "Insufflate to 15 mmHg", **fields}


def build_creation(record_type, data):
    return {
        "mutationId": generate_id(),
        "type": record_type,
        "id": generate_id(),
        "baseVersion": 0,
        "updatedAt": build_timestamp(hours=-1),
        "changedFields": list(data),
        "data": data,
    }


def build_new_card(**fields):
    defaults = {"procedure": "Laparoscopic cholecystectomy", "surgeonName": "Okafor"}
    return build_creation("card", defaults | fields)


def build_new_case(**fields):
    defaults = {
        "procedure": "Laparoscopic cholecystectomy",
        "startAt": "2026-03-02T08:00:00.000Z",
        "durationMin": 90,
        "orName": "OR 3",
    }
    return build_creation("case", defaults | fields)


def build_new_milestone(**fields):
    defaults = {"caseId": generate_id(), "type": "time_out", "at": "2026-03-02T08:10:00.000Z"}
    return build_creation("milestone", defaults | fields)


def build_edit(record, updated_at=None, **fields):
    """Returns a change to `fields`, based on the pulled `record`."""
    return {
        "mutationId": generate_id(),
        "type": record["type"],
        "id": record["id"],
        "baseVersion": record["version"],
        "updatedAt": updated_at or build_timestamp(),
        "changedFields": list(fields),
        "data": record["data"] | fields,
    }
