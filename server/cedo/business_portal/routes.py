from flask import Blueprint

blueprint = Blueprint("business_portal", __name__)
