"""The production entry point of the Celery worker and beat."""

from celery.signals import setup_logging

from cedo.app import create_production_app
from cedo.core.logs import configure_logging
from cedo.core.tasks import create_celery_app


@setup_logging.connect
def replace_celery_logging(**signal_arguments: object) -> None:
    configure_logging()


celery_app = create_celery_app(create_production_app())
