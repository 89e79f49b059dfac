from flask import Flask
from pydantic import SecretStr

from dev.server import routes
from dev.server.loopback import LOOPBACK_HOST
from dev.server.serving import allow_browser_preview
from dev.server.sign_in_codes import SignInCodeLog, create_code_blueprint
from scrubset import create_app
from scrubset.config import Settings

# Constant, so that sessions survive a restart.
JWT_SECRET_KEY = SecretStr("scrubset-development-only-jwt-secret-key")


def create_dev_app(database_url: str, smtp_port: int, code_log: SignInCodeLog) -> Flask:
    """Returns the production app with development settings, CORS and the /dev routes."""
    # Settings that are left out would be read from the environment.
    settings = Settings(
        database_url=database_url,
        jwt_secret_key=JWT_SECRET_KEY,
        mail_server=LOOPBACK_HOST,
        mail_port=smtp_port,
        mail_use_tls=False,
        mail_username=None,
        mail_password=None,
        mail_default_sender="sign-in@example.com",
        redis_url=None,
        celery_task_always_eager=True,
        trusted_proxy_count=0,
    )
    app = create_app(settings, async_mode="gevent")
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(create_code_blueprint(code_log))
    allow_browser_preview(app)
    return app
