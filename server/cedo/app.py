"""The application factory."""

from collections.abc import Mapping
from typing import Any

from apiflask import APIFlask
from flask import Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from cedo.abuse import tasks as abuse_tasks
from cedo.admin import commands as admin_commands
from cedo.admin import routes as admin_routes
from cedo.admin import tasks as admin_tasks
from cedo.auth import routes as auth_routes
from cedo.business_portal import routes as business_portal_routes
from cedo.core import health
from cedo.core.clock import Clock, get_now, read_system_clock
from cedo.core.database import init_database
from cedo.core.error_responses import init_error_responses
from cedo.core.events import init_events, socket_server
from cedo.core.json_provider import OrjsonProvider
from cedo.core.mail import init_mail
from cedo.core.openapi import init_openapi
from cedo.core.redis_client import init_redis
from cedo.core.request_log import RequestLoggingApp
from cedo.core.settings import Settings, load_settings
from cedo.coupons import routes as coupon_routes
from cedo.coupons import tasks as coupon_tasks
from cedo.credits import routes as credit_routes
from cedo.geodata import commands as geodata_commands
from cedo.geodata import routes as geodata_routes
from cedo.parking import backup_push, car_routes, settings_routes, stay_routes
from cedo.parking import payment_routes as stay_payment_routes
from cedo.payments import commands as payment_commands
from cedo.payments import routes as payment_routes
from cedo.payments import tasks as payment_tasks
from cedo.payments.gateway import PaymentGateway
from cedo.privacy import routes as privacy_routes
from cedo.privacy import tasks as privacy_tasks
from cedo.push import routes as push_routes
from cedo.push.sender import PushSender, SocketPushSender
from cedo.spaces import routes as space_routes
from cedo.spaces import tasks as space_tasks
from cedo.spaces.sockets import handle_watch_area
from cedo.users.sockets import handle_connect, handle_disconnect, limit_message_rate

MAX_BODY_BYTES = 16 * 1024

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    settings_routes.blueprint,
    push_routes.blueprint,
    privacy_routes.blueprint,
    car_routes.blueprint,
    stay_routes.blueprint,
    space_routes.blueprint,
    credit_routes.blueprint,
    geodata_routes.blueprint,
    coupon_routes.blueprint,
    payment_routes.blueprint,
    stay_payment_routes.blueprint,
    business_portal_routes.blueprint,
    admin_routes.blueprint,
]
COMMAND_GROUPS = [geodata_commands.cli, payment_commands.cli, admin_commands.cli]
PERIODIC_TASKS = [
    *space_tasks.PERIODIC_TASKS,
    *backup_push.PERIODIC_TASKS,
    *payment_tasks.PERIODIC_TASKS,
    *coupon_tasks.PERIODIC_TASKS,
    *abuse_tasks.PERIODIC_TASKS,
    *privacy_tasks.PERIODIC_TASKS,
    *admin_tasks.PERIODIC_TASKS,
]
SOCKET_HANDLERS = {
    "connect": handle_connect,
    "disconnect": handle_disconnect,
    "watch_area": limit_message_rate(handle_watch_area),
}


def create_app(
    settings: Settings,
    *,
    push_sender: PushSender,
    payment_gateway: PaymentGateway | None,
    clock: Clock,
    socket_options: Mapping[str, Any] | None = None,
) -> APIFlask:
    app = RequestLoggingApp("cedo", title="Cedo API", version="1.0.0", docs_path=None)
    app.json = OrjsonProvider(app)
    app.config["SECRET_KEY"] = settings.secret_key.get_secret_value()
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.extensions.update(
        settings=settings,
        push_sender=push_sender,
        payment_gateway=payment_gateway,
        clock=clock,
        periodic_tasks=PERIODIC_TASKS,
    )

    init_database(app, settings)
    init_redis(app, settings)
    init_mail(app, settings)
    init_error_responses(app)
    init_openapi(app)
    init_events(app, settings, socket_options or {})
    app.before_request(_refuse_oversized_chunked_json)
    app.after_request(_add_server_time)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    for event_name, handler in SOCKET_HANDLERS.items():
        socket_server.on_event(event_name, handler)
    return app


def create_production_app() -> APIFlask:
    settings = load_settings()
    return create_app(
        settings,
        push_sender=settings.push_sender() if settings.push_sender else SocketPushSender(),
        payment_gateway=settings.payment_gateway() if settings.payment_gateway else None,
        clock=read_system_clock,
    )


def _refuse_oversized_chunked_json() -> None:
    """Werkzeug truncates a body of unstated length at the limit, and raises on the next read."""
    if request.content_length is None and request.is_json:
        request.get_data()
        request.stream.read(1)


def _add_server_time(response: Response) -> Response:
    """Let the app measure the offset of the phone's clock."""
    response.headers["X-Server-Time"] = get_now().isoformat(timespec="milliseconds")
    return response
