"""Staff members and their sessions."""

import secrets
from datetime import timedelta

import sqlalchemy as sa

from cedo.admin.audit import record_action
from cedo.admin.models import AuditAction, StaffMember, StaffSession
from cedo.auth.models import Audience, SignInCode
from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.users.tokens import TOKEN_BYTES, hash_token

SESSION_LIFETIME = timedelta(hours=12)


def find_staff_member(email: str) -> StaffMember | None:
    return db.session.scalar(sa.select(StaffMember).where(StaffMember.email == email))


def add_staff_member(email: str) -> StaffMember:
    staff_member = StaffMember(email=email, created_at=get_now())
    db.session.add(staff_member)
    record_action(AuditAction.STAFF_ADDED, email)
    return staff_member


def remove_staff_member(staff_member: StaffMember) -> None:
    """Delete the member, and with it every session and unused sign-in code."""
    db.session.delete(staff_member)
    db.session.execute(
        sa.delete(SignInCode).where(
            SignInCode.email == staff_member.email, SignInCode.audience == Audience.STAFF
        )
    )
    record_action(AuditAction.STAFF_REMOVED, staff_member.email)


def start_session(staff_member: StaffMember) -> str:
    """Return the token of a new session."""
    token = secrets.token_urlsafe(TOKEN_BYTES)
    staff_member.last_signed_in_at = get_now()
    db.session.add(
        StaffSession(
            token_hash=hash_token(token),
            staff_member_id=staff_member.id,
            expires_at=get_now() + SESSION_LIFETIME,
        )
    )
    return token


def authenticate_session(token: str) -> StaffMember | None:
    return db.session.scalar(
        sa.select(StaffMember)
        .join(StaffSession)
        .where(StaffSession.token_hash == hash_token(token), StaffSession.expires_at > get_now())
    )


def end_session(token: str) -> None:
    db.session.execute(sa.delete(StaffSession).where(StaffSession.token_hash == hash_token(token)))
