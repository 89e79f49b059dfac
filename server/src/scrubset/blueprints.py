from flask import Flask

from scrubset import health
from scrubset.accounts import routes as account_routes
from scrubset.auth import routes as auth_routes
from scrubset.card_templates import routes as template_routes
from scrubset.labels import routes as label_routes
from scrubset.plans import commands as plan_commands
from scrubset.sync import routes as sync_routes
from scrubset.teams import routes as team_routes


def register_blueprints(app: Flask) -> None:
    app.register_blueprint(health.blueprint)
    app.register_blueprint(auth_routes.blueprint)
    app.register_blueprint(account_routes.blueprint)
    app.register_blueprint(sync_routes.blueprint)
    app.register_blueprint(team_routes.blueprint)
    app.register_blueprint(template_routes.blueprint)
    app.register_blueprint(label_routes.blueprint)
    app.register_blueprint(plan_commands.blueprint)
