"""The console's e-mails."""

from contextlib import suppress

from flask import render_template

from cedo.core.database import db
from cedo.core.locales import Locale, LocalizedText
from cedo.core.mail import MailUnavailableError, send_mail
from cedo.coupons.models import Business, CouponRequest

NO_ACCESS_SUBJECT = LocalizedText(
    en="Signing in to the Cedo staff console", it="Accesso alla console di Cedo"
)
NO_ACCESS_BODY = LocalizedText(
    en="Someone asked for a code to sign in to the Cedo staff console, but this address has no "
    "access.\n\nIf you work with us, ask an administrator to add it. Otherwise you can ignore "
    "this e-mail.",
    it="Qualcuno ha chiesto un codice per la console di Cedo, ma questo indirizzo non è "
    "abilitato.\n\nSe lavori con noi, chiedi a un amministratore di aggiungerlo. Altrimenti puoi "
    "ignorare questa e-mail.",
)
ACCEPTED_SUBJECT = LocalizedText(en="Your offer is on Cedo", it="La tua offerta è su Cedo")
ACCEPTED_BODY = LocalizedText(
    en="We have accepted the request of {name}. Drivers can now redeem “{title}” in Cedo.",
    it="Abbiamo accettato la richiesta di {name}. Da ora “{title}” si può riscattare su Cedo.",
)
NEW_LINK_SUBJECT = LocalizedText(en="Your Cedo counter link", it="Il tuo link di Cedo per la cassa")
NEW_LINK_BODY = LocalizedText(
    en="Here is the new counter link of {name}. Any earlier link no longer works.",
    it="Ecco il nuovo link per la cassa di {name}. Quelli precedenti non funzionano più.",
)
COUNTER_INSTRUCTIONS = LocalizedText(
    en="When a driver shows you a code, open the link below, type the code and mark it as used. "
    "Share the link only with the people who work at your counter.",
    it="Quando un cliente ti mostra un codice, apri il link qui sotto, digita il codice e segnalo "
    "come usato. Condividi il link solo con chi lavora in cassa.",
)
COUNTER_BUTTON = LocalizedText(en="Open the counter page", it="Apri la pagina della cassa")
DECLINED_SUBJECT = LocalizedText(en="Your request to Cedo", it="La tua richiesta a Cedo")
DECLINED_BODY = LocalizedText(
    en="Thank you for offering “{title}” at {name}. We can’t add it to Cedo for now.\n\n{reason}"
    "\n\nYou are welcome to send us a new request at any time.",
    it="Grazie per averci proposto “{title}” per {name}. Per ora non possiamo inserire l’offerta "
    "su Cedo.\n\n{reason}\n\nPuoi inviarci una nuova richiesta quando vuoi.",
)


def mail_access_refusal(email: str, locale: Locale) -> None:
    _send_message(email, locale, NO_ACCESS_SUBJECT, NO_ACCESS_BODY.translate(locale))


def commit_and_mail_acceptance(
    business: Business, coupon_title: str, counter_url: str | None
) -> bool:
    body = ACCEPTED_BODY.translate(business.locale, name=business.name, title=coupon_title)
    return _commit_and_send(business, ACCEPTED_SUBJECT, body, counter_url)


def commit_and_mail_counter_link(business: Business, counter_url: str) -> bool:
    body = NEW_LINK_BODY.translate(business.locale, name=business.name)
    return _commit_and_send(business, NEW_LINK_SUBJECT, body, counter_url)


def commit_and_mail_decline(request: CouponRequest, reason: str) -> bool:
    body = DECLINED_BODY.translate(
        request.locale, name=request.business_name, title=request.offer_title, reason=reason
    )
    return _commit_and_send(request, DECLINED_SUBJECT, body)


def _commit_and_send(
    recipient: Business | CouponRequest,
    subject: LocalizedText,
    body: str,
    counter_url: str | None = None,
) -> bool:
    """Commit, so that no lock is held during delivery, and return whether the mail was sent."""
    db.session.commit()
    with suppress(MailUnavailableError):
        _send_message(recipient.contact_email, recipient.locale, subject, body, counter_url)
        return True
    return False


def _send_message(
    email: str, locale: Locale, subject: LocalizedText, body: str, counter_url: str | None = None
) -> None:
    paragraphs = [paragraph for paragraph in body.split("\n\n") if paragraph]
    if counter_url:
        paragraphs.append(COUNTER_INSTRUCTIONS.translate(locale))
    html = render_template(
        "admin/mail/message.html",
        locale=locale,
        subject=subject.translate(locale),
        paragraphs=paragraphs,
        counter_url=counter_url,
        button_label=COUNTER_BUTTON.translate(locale),
    )
    text = "\n\n".join([*paragraphs, counter_url or ""])
    send_mail(email, subject.translate(locale), text=text, html=html)
