"""The dev entry point, which hands the stand-ins to the application factory."""

import re

from apiflask import APIFlask
from flask_cors import CORS

from cedo.app import create_app
from cedo.core.settings import load_settings
from cedo.push.sender import SocketPushSender
from dev import routes
from dev.shared_state import SharedState
from tests.support.fake_payment_gateway import FakePaymentGateway

# The browser preview runs on this machine. No other web page may read the dev routes.
PREVIEW_ORIGIN = re.compile(r"^http://(localhost|127\.0\.0\.1)(:\d+)?$")


def create_dev_app() -> APIFlask:
    settings = load_settings()
    shared_state = SharedState(settings.redis_url, settings.redis_key_prefix)
    app = create_app(
        settings,
        push_sender=SocketPushSender(),
        payment_gateway=FakePaymentGateway(settings.redis_url, settings.redis_key_prefix),
        clock=shared_state.read_clock,
        socket_options={"cors_allowed_origins": "*"},
    )
    app.extensions["dev_shared_state"] = shared_state
    app.register_blueprint(routes.blueprint)
    CORS(app, origins=[PREVIEW_ORIGIN], expose_headers=["X-Server-Time", "Retry-After"])
    return app
