from cedo.core.errors import ApiError
from cedo.core.locales import LocalizedText


class CarNotFoundError(ApiError):
    status = 404
    code = "car_not_found"
    message = LocalizedText(
        en="This car isn’t in your account.", it="Questa auto non è nel tuo account."
    )


class CarDeletedError(ApiError):
    status = 410
    code = "car_deleted"
    message = LocalizedText(en="This car was deleted.", it="Questa auto è stata eliminata.")


class CarLimitError(ApiError):
    status = 409
    code = "car_limit"
    message = LocalizedText(
        en="You can have up to {max_count} cars. Delete one to add another.",
        it="Puoi avere al massimo {max_count} auto. Eliminane una per aggiungerne un’altra.",
    )


class StayNotFoundError(ApiError):
    status = 404
    code = "stay_not_found"
    message = LocalizedText(
        en="This stay isn’t in your account.", it="Questa sosta non è nel tuo account."
    )


class StayDeletedError(ApiError):
    status = 410
    code = "stay_deleted"
    message = LocalizedText(en="This stay was deleted.", it="Questa sosta è stata eliminata.")


class StayTooShortError(ApiError):
    status = 422
    code = "stay_too_short"
    message = LocalizedText(
        en="Choose a time at least 5 minutes from now.",
        it="Scegli un orario ad almeno 5 minuti da adesso.",
    )


class StayTooLongError(ApiError):
    status = 422
    code = "stay_too_long"
    message = LocalizedText(
        en="A stay can last up to 24 hours.", it="Una sosta può durare al massimo 24 ore."
    )
