"""The dev entry point of the Celery worker."""

import warnings

from celery.exceptions import SecurityWarning

from cedo.core.tasks import create_celery_app
from dev.app import create_dev_app

# Development containers commonly run as root.
warnings.filterwarnings("ignore", category=SecurityWarning)

celery_app = create_celery_app(create_dev_app())
