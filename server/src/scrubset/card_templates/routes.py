from flask import Blueprint

blueprint = Blueprint("templates", __name__)
