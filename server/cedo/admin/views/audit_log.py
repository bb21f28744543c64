import sqlalchemy as sa
from flask import Blueprint, render_template
from sqlalchemy.orm import contains_eager

from cedo.admin.models import AuditEntry
from cedo.admin.paging import fetch_numbered_page, match_search
from cedo.users.models import User

blueprint = Blueprint("audit_log", __name__)


@blueprint.get("/audit-log")
def list_entries() -> str:
    query = (
        sa.select(AuditEntry)
        .outerjoin(User)
        .options(contains_eager(AuditEntry.user))
        .where(match_search(AuditEntry.staff_email, AuditEntry.subject, User.invite_code))
        .order_by(AuditEntry.id.desc())
    )
    return render_template("admin/audit_log.html", page=fetch_numbered_page(query))
