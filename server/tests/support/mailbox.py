import re
from email import message_from_bytes, policy


class Mailbox:
    """An aiosmtpd handler that keeps the messages it receives."""

    def __init__(self):
        self.messages = []
        self.remaining_failure_count = 0

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.remaining_failure_count > 0:
            self.remaining_failure_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_latest_code(self):
        return re.search(r"\d{8}", self.messages[-1].get_content()).group()
