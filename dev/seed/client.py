from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid5

from flask import Flask
from pydantic_core import to_json

from scrubset import limits

JsonObject = dict[str, Any]


class SeedClient:
    """Calls the API in process as one user, so the server and the fake API share one seed."""

    def __init__(self, app: Flask, email: str) -> None:
        self._client = app.test_client()
        session = self.send_request("POST", "/dev/sessions", {"email": email})
        self._client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {session['accessToken']}"
        self.user: JsonObject = session["user"]

    def send_request(self, method: str, path: str, body: JsonObject | None = None) -> JsonObject:
        response = self._client.open(
            path, method=method, data=to_json(body), content_type="application/json"
        )
        if response.status_code != 200:
            raise RuntimeError(f"{method} {path} returned {response.status}: {response.text}")
        return dict(response.get_json())

    def derive_id(self, name: str) -> str:
        """Returns the same id on every run, which makes the requests that use it idempotent."""
        return str(uuid5(UUID(self.user["id"]), name))

    def build_creation(
        self, record_type: str, name: str, data: JsonObject, updated_at: datetime
    ) -> JsonObject:
        return {
            "mutationId": self.derive_id(f"{name}/creation"),
            "type": record_type,
            "id": self.derive_id(name),
            "baseVersion": 0,
            "updatedAt": updated_at,
            "changedFields": list(data),
            "data": data,
        }

    def push_changes(self, changes: Sequence[JsonObject]) -> None:
        for offset in range(0, len(changes), limits.MAX_CHANGES_PER_PUSH):
            batch = changes[offset : offset + limits.MAX_CHANGES_PER_PUSH]
            self.send_request("POST", "/sync/push", {"changes": batch})

    def pull_records(self) -> list[JsonObject]:
        page: JsonObject = {"cursor": "", "hasMore": True}
        records = []
        while page["hasMore"]:
            page = self.send_request("GET", f"/sync/pull?since={page['cursor']}")
            records += page["records"]
        return records
