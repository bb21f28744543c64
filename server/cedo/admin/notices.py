"""Messages that the next page shows once."""

from flask import flash

from cedo.core.web_locale import translate_text


def flash_success(*, en: str, it: str, **values: object) -> None:
    flash(translate_text(en=en, it=it, **values), "success")


def flash_warning(*, en: str, it: str, **values: object) -> None:
    flash(translate_text(en=en, it=it, **values), "warning")


def flash_mail_result(is_sent: bool, email: str) -> None:
    if is_sent:
        flash_success(en="E-mail sent to {email}.", it="E-mail inviata a {email}.", email=email)
    else:
        flash_warning(
            en="The change is saved, but the e-mail could not be sent. Write to {email} yourself.",
            it="La modifica è salvata, ma l’e-mail non è partita. Scrivi tu a {email}.",
            email=email,
        )


def flash_counter_url(counter_url: str) -> None:
    """Show the link on the business's page. Only its hash is stored, so it is shown once."""
    flash(counter_url, "counter_url")
