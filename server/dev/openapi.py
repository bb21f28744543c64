"""Generation of openapi.json, from which the app's API types are generated."""

import json

import click
from pydantic import SecretStr

from cedo.app import create_app
from cedo.core.clock import read_system_clock
from cedo.core.settings import Settings
from dev import services
from dev.fake_push_sender import FakePushSender

OPENAPI_PATH = services.SERVER_DIRECTORY / "openapi.json"


@click.command("write-openapi")
@click.option("--check", is_flag=True, help="Fail if the file is stale, and write nothing.")
def write_openapi(check: bool) -> None:
    """Write openapi.json from the routes' declarations."""
    # Nothing connects to these addresses.
    settings = Settings(
        database_url=services.DATABASE_URL,
        redis_url=services.REDIS_URL,
        secret_key=SecretStr("0" * 32),
        public_url="http://localhost",
        mail_server="localhost",
        mail_sender="cedo@example.com",
    )
    app = create_app(
        settings, push_sender=FakePushSender(), payment_gateway=None, clock=read_system_clock
    )
    text = json.dumps(app.spec, indent=2, ensure_ascii=False) + "\n"
    if not check:
        OPENAPI_PATH.write_text(text, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != text:
        raise click.ClickException("openapi.json is stale: run `npm run generate:api`")
