from flask import Blueprint

blueprint = Blueprint("account_deletion", __name__)
