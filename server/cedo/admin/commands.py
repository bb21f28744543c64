import click
import sqlalchemy as sa
from flask.cli import AppGroup

from cedo.admin.models import StaffMember
from cedo.admin.staff import add_staff_member, find_staff_member, remove_staff_member
from cedo.core.database import db
from cedo.core.email_addresses import normalize_email

cli = AppGroup("staff", help="Manage who can sign in to the staff console.")


def parse_email(_context: click.Context, _parameter: click.Parameter, text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError as error:
        raise click.BadParameter(f"{text!r}: {error}") from error


@cli.command("add")
@click.argument("email", callback=parse_email)
def add_staff(email: str) -> None:
    """Let EMAIL sign in to the console."""
    if find_staff_member(email):
        click.echo(f"{email} is already a staff member.")
        return
    add_staff_member(email)
    db.session.commit()
    click.echo(f"Added {email}.")


@cli.command("remove")
@click.argument("email", callback=parse_email)
def remove_staff(email: str) -> None:
    """Remove EMAIL, and end its sessions at once."""
    staff_member = find_staff_member(email)
    if staff_member is None:
        raise click.ClickException(f"{email} is not a staff member; see `flask staff list`.")
    remove_staff_member(staff_member)
    db.session.commit()
    click.echo(f"Removed {email}.")


@cli.command("list")
def list_staff() -> None:
    """Print each staff member and the time of the last sign-in."""
    for staff_member in db.session.scalars(sa.select(StaffMember).order_by(StaffMember.email)):
        signed_in_at = staff_member.last_signed_in_at
        last_sign_in = f"{signed_in_at:%Y-%m-%d %H:%M} UTC" if signed_in_at else "never"
        click.echo(f"{staff_member.email}\tlast sign-in: {last_sign_in}")
