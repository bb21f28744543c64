from cedo.core.errors import ApiError, TooManyRequestsError
from cedo.core.locales import LocalizedText


class InvalidCodeError(ApiError):
    status = 400
    code = "invalid_code"
    message = LocalizedText(
        en="That code is wrong or has expired. Check it, or ask for a new one.",
        it="Il codice è errato o scaduto. Controllalo oppure chiedine uno nuovo.",
    )


class UnknownInviteCodeError(ApiError):
    status = 400
    code = "invite_code_unknown"
    message = LocalizedText(
        en="We don’t know that invitation code. Check it, or continue without it.",
        it="Questo codice invito non esiste. Controllalo oppure continua senza.",
    )


class OwnInviteCodeError(ApiError):
    status = 400
    code = "invite_code_own"
    message = LocalizedText(
        en="That is your own invitation code. Continue without it.",
        it="Questo è il tuo codice invito. Continua senza.",
    )


class ExistingAccountInviteError(ApiError):
    status = 400
    code = "invite_code_existing_account"
    message = LocalizedText(
        en="Invitation codes are for new accounts, and you already have one. Continue without it.",
        it="I codici invito valgono solo per i nuovi account, e tu ne hai già uno. Continua senza.",
    )


class InviteLimitError(TooManyRequestsError):
    code = "invite_code_limit"
    message = LocalizedText(
        en="That invitation code was used too often today. Try in {delay}, or continue without it.",
        it="Oggi questo codice invito è stato usato troppo. Riprova tra {delay} o continua senza.",
    )
