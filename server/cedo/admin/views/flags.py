from uuid import UUID

import sqlalchemy as sa
from flask import Blueprint, render_template
from sqlalchemy.orm import contains_eager
from werkzeug import Response

from cedo.abuse.flags import close_flag
from cedo.abuse.models import AbuseFlag, FlagState
from cedo.admin.audit import record_action
from cedo.admin.models import AuditAction
from cedo.admin.notices import flash_success, flash_warning
from cedo.admin.paging import fetch_numbered_page, get_selected_tab, match_search
from cedo.admin.rendering import get_row, redirect_to
from cedo.users.models import User
from cedo.users.service import lock_users

blueprint = Blueprint("flags", __name__, url_prefix="/flags")


@blueprint.get("")
def list_flags() -> str:
    tab = get_selected_tab(FlagState)
    query = (
        sa.select(AbuseFlag)
        .join(AbuseFlag.user)
        .options(contains_eager(AbuseFlag.user))
        .where(AbuseFlag.state == tab, match_search(User.invite_code))
        .order_by(AbuseFlag.created_at.desc(), AbuseFlag.id)
    )
    return render_template("admin/flags.html", page=fetch_numbered_page(query), tab=tab)


@blueprint.post("/<uuid:flag_id>/dismiss")
def dismiss_flag(flag_id: UUID) -> Response:
    return _review_flag(flag_id, FlagState.DISMISSED, AuditAction.FLAG_DISMISSED)


@blueprint.post("/<uuid:flag_id>/resolve")
def resolve_flag(flag_id: UUID) -> Response:
    return _review_flag(flag_id, FlagState.RESOLVED, AuditAction.FLAG_RESOLVED)


def _review_flag(flag_id: UUID, final_state: FlagState, action: AuditAction) -> Response:
    lock_users(get_row(AbuseFlag, flag_id).user_id)
    flag = get_row(AbuseFlag, flag_id, populate_existing=True)
    if flag.state is FlagState.OPEN:
        close_flag(flag, final_state)
        record_action(action, user_id=flag.user_id, changes=[("flag_kind", None, flag.kind)])
        flash_success(en="Flag closed.", it="Segnalazione chiusa.")
    else:
        flash_warning(en="This flag was already closed.", it="La segnalazione era già chiusa.")
    return redirect_to(".list_flags")
