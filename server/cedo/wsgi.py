"""The production entry point of gunicorn and of the `flask` command."""

from cedo.app import create_production_app
from cedo.core.logs import configure_logging

configure_logging()
app = create_production_app()
