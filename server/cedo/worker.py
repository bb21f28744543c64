"""The production entry point of the Celery worker and beat."""

from cedo.app import create_production_app
from cedo.core.tasks import create_celery_app

celery_app = create_celery_app(create_production_app())
