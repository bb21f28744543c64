import click

from dev.openapi import write_openapi
from dev.serve import run_dev_server
from dev.services import ServiceError

try:
    click.Group(commands=[run_dev_server, write_openapi])(prog_name="python -m dev")
except ServiceError as error:
    raise SystemExit(str(error)) from None
