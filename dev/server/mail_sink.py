"""An SMTP server that delivers nothing and logs the sign-in code of each message."""

import asyncio
import re
import socket
from email import message_from_bytes, policy
from threading import Thread

import click
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.server.loopback import LOOPBACK_HOST
from dev.server.sign_in_codes import SignInCodeLog
from scrubset.auth.schemas import CODE_LENGTH

CODE_PATTERN = re.compile(rf"\b[0-9]{{{CODE_LENGTH}}}\b")


class SignInMailHandler:
    def __init__(self, code_log: SignInCodeLog) -> None:
        self._code_log = code_log

    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        match = CODE_PATTERN.search(message.get_content())
        if match is None:
            return "550 The message holds no sign-in code"
        for recipient in envelope.rcpt_tos:
            self._code_log.record_code(recipient, match.group())
        return "250 OK"


def start_mail_sink(code_log: SignInCodeLog, port: int) -> int:
    """Listens on loopback until the process exits, and returns the bound port."""
    try:
        listener = socket.create_server((LOOPBACK_HOST, port))
    except OSError as error:
        raise click.ClickException(f"Cannot use --smtp-port {port}: {error.strerror}") from error
    coroutine = _serve_smtp(SignInMailHandler(code_log), listener)
    Thread(target=asyncio.run, args=[coroutine], daemon=True).start()
    return int(listener.getsockname()[1])


async def _serve_smtp(handler: SignInMailHandler, listener: socket.socket) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True), sock=listener
    )
    await server.serve_forever()
