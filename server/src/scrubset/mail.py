import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from scrubset.config import Settings

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Adds the timeout and STARTTLS certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    password = settings.mail_password
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=password.get_secret_value() if password else None,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    Mail(app)


def send_email(recipient: str, subject: str, body: str) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, recipients=[recipient], body=body))
