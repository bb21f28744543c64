"""The audit log, written in the transaction of the change that it records."""

from collections.abc import Mapping
from uuid import UUID

from flask import g

from cedo.admin.models import AuditAction, AuditEntry
from cedo.core.clock import get_now
from cedo.core.database import db

Change = tuple[str, object, object]


def record_action(
    action: AuditAction,
    subject: str | None = None,
    *,
    user_id: UUID | None = None,
    changes: list[Change] | None = None,
) -> None:
    """Record an action of the signed-in staff member, or of a command.

    `subject` and `changes` outlive a driver's account, so they must hold no text about a driver.
    """
    staff_member = g.get("staff_member")
    db.session.add(
        AuditEntry(
            staff_email=staff_member.email if staff_member else None,
            action=action,
            subject=subject,
            user_id=user_id,
            changes=[
                [name, _serialize_value(old), _serialize_value(new)]
                for name, old, new in changes or []
            ],
            created_at=get_now(),
        )
    )


def list_changes(row: object, new_values: Mapping[str, object]) -> list[Change]:
    """Return the attributes of `row` that differ from `new_values`. A new row is None."""
    changes = [(name, getattr(row, name, None), value) for name, value in new_values.items()]
    return [(name, old, new) for name, old, new in changes if old != new]


def _serialize_value(value: object) -> str | int | None:
    return value if value is None or isinstance(value, int) else str(value)
