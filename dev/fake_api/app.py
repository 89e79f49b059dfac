from flask import Flask

from dev.fake_api import accounts, faults, sync, teams, templates
from dev.fake_api.store import Store
from dev.server.serving import allow_browser_preview
from dev.server.sign_in_codes import create_code_blueprint
from scrubset.errors import register_error_handlers
from scrubset.labels import routes as labels


def create_fake_app() -> Flask:
    app = Flask(__name__, static_folder=None)
    store = app.extensions["store"] = Store()
    accounts.init_tokens(app)
    register_error_handlers(app)
    for module in (accounts, faults, labels, sync, teams, templates):
        app.register_blueprint(module.blueprint)
    app.register_blueprint(create_code_blueprint(store.code_log))
    allow_browser_preview(app)
    return app
