"""One-time sign-in codes, for drivers and for staff."""

import hmac
import secrets
from datetime import timedelta

import sqlalchemy as sa
from flask import render_template

from cedo.auth.errors import InvalidCodeError
from cedo.auth.models import Audience, SignInCode
from cedo.core.clock import get_now
from cedo.core.codes import calculate_hmac, normalize_code
from cedo.core.database import db
from cedo.core.locales import Locale, LocalizedText
from cedo.core.mail import send_mail
from cedo.core.rate_limits import RateLimit
from cedo.core.settings import get_settings

CODE_LIFETIME_MINUTES = 10
# Mail can be slow, so the previous code still works after a new one is requested.
VALID_CODE_COUNT = 2

CODE_REQUEST_LIMIT = RateLimit("code requests per address", 5, timedelta(minutes=15))
WRONG_CODE_LIMIT_PER_IP = RateLimit("wrong codes per address and IP", 10, timedelta(days=1))
WRONG_CODE_LIMIT = RateLimit("wrong codes per address", 30, timedelta(days=1))

SUBJECT = LocalizedText(en="{code} is your Cedo code", it="{code} è il tuo codice Cedo")
INSTRUCTION = LocalizedText(
    en="Enter this code in Cedo to sign in:", it="Inserisci questo codice in Cedo per accedere:"
)
NOTICE = LocalizedText(
    en="It works for {minutes} minutes. If you didn’t ask for it, you can ignore this e-mail. "
    "We will never ask you to tell us the code.",
    it="Vale per {minutes} minuti. Se non l’hai richiesto, puoi ignorare questa e-mail. "
    "Non ti chiederemo mai di comunicarci il codice.",
)


def count_code_request(email: str, ip_address: str) -> None:
    """Count a request for a code, and commit so that no lock is held while the mail is sent."""
    _count_ip_request(ip_address)
    CODE_REQUEST_LIMIT.consume_hit(email)
    db.session.commit()


def send_code(email: str, audience: Audience, locale: Locale) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    _mail_code(email, code, locale)
    db.session.add(
        SignInCode(
            email=email,
            audience=audience,
            code_hash=calculate_hmac(email, code),
            expires_at=get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )


def consume_code(email: str, typed_code: str, audience: Audience, ip_address: str) -> None:
    """Delete the address's codes if `typed_code` is valid. A later rollback restores them."""
    _count_ip_request(ip_address)
    # This check also serializes concurrent sign-ins of the address.
    WRONG_CODE_LIMIT.check_subject(email)
    WRONG_CODE_LIMIT_PER_IP.check_subject(f"{email} {ip_address}")

    belongs_to_address = (SignInCode.email == email) & (SignInCode.audience == audience)
    valid_hashes = db.session.scalars(
        sa.select(SignInCode.code_hash)
        .where(belongs_to_address, SignInCode.expires_at > get_now())
        .order_by(SignInCode.id.desc())
        .limit(VALID_CODE_COUNT)
    )
    typed_hash = calculate_hmac(email, normalize_code(typed_code))
    if not any(hmac.compare_digest(typed_hash, valid_hash) for valid_hash in valid_hashes):
        WRONG_CODE_LIMIT.record_hit(email)
        WRONG_CODE_LIMIT_PER_IP.record_hit(f"{email} {ip_address}")
        db.session.commit()
        raise InvalidCodeError("code matches no unexpired sign-in code of email")

    db.session.execute(sa.delete(SignInCode).where(belongs_to_address))


def _count_ip_request(ip_address: str) -> None:
    max_count = get_settings().sign_in_requests_per_ip_per_hour
    RateLimit("sign-in requests per IP", max_count, timedelta(hours=1)).consume_hit(ip_address)
    # A refused request counts too.
    db.session.commit()


def _mail_code(email: str, code: str, locale: Locale) -> None:
    subject = SUBJECT.translate(locale, code=code)
    instruction = INSTRUCTION.translate(locale)
    notice = NOTICE.translate(locale, minutes=CODE_LIFETIME_MINUTES)
    html = render_template(
        "auth/sign_in_code.html",
        locale=locale,
        subject=subject,
        instruction=instruction,
        code=code,
        notice=notice,
    )
    send_mail(email, subject, text=f"{instruction}\n\n{code}\n\n{notice}\n", html=html)
