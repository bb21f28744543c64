from cedo.core.errors import ApiError
from cedo.core.locales import LocalizedText


class PaymentUnavailableError(ApiError):
    status = 409
    code = "payment_unavailable"
    message = LocalizedText(
        en="Pay by phone isn’t available yet. Please use the meter.",
        it="Il pagamento da telefono non è ancora disponibile. Usa il parcometro.",
    )


class GatewayUnavailableError(ApiError):
    status = 503
    code = "gateway_unavailable"
    message = LocalizedText(
        en="The bank didn’t answer, and nothing was charged. Try again in a moment.",
        it="La banca non ha risposto e non ti è stato addebitato nulla. Riprova tra poco.",
    )


class ZoneUnavailableError(ApiError):
    status = 404
    code = "zone_unavailable"
    message = LocalizedText(
        en="You can’t pay by phone in this zone right now. Please use the meter.",
        it="Al momento in questa zona non si può pagare da telefono. Usa il parcometro.",
    )


class OutsideZoneError(ApiError):
    status = 422
    code = "outside_zone"
    message = LocalizedText(
        en="Your car isn’t parked in this zone.",
        it="La tua auto non è parcheggiata in questa zona.",
    )


class MaxStayReachedError(ApiError):
    status = 409
    code = "max_stay_reached"
    message = LocalizedText(
        en="You’ve reached the longest stay this zone allows. Please move your car.",
        it="Hai raggiunto la sosta massima consentita in questa zona. Sposta l’auto.",
    )


class StayNotActiveError(ApiError):
    status = 409
    code = "stay_not_active"
    message = LocalizedText(
        en="This stay’s time is over. Extend it, or park again, to pay.",
        it="Il tempo di questa sosta è finito. Per pagare, prolungala o parcheggia di nuovo.",
    )


class CardNotFoundError(ApiError):
    status = 404
    code = "card_not_found"
    message = LocalizedText(
        en="This card isn’t in your account.", it="Questa carta non è nel tuo account."
    )


class CardDeletedError(ApiError):
    status = 410
    code = "card_deleted"
    message = LocalizedText(
        en="This card was removed. Choose another.",
        it="Questa carta è stata rimossa. Scegline un’altra.",
    )


class CardExpiredError(ApiError):
    status = 422
    code = "card_expired"
    message = LocalizedText(
        en="This card has expired. Use another.", it="Questa carta è scaduta. Usane un’altra."
    )


class CardDeclinedError(ApiError):
    status = 402
    code = "card_declined"
    message = LocalizedText(
        en="Your bank declined this card. Try another.",
        it="La tua banca ha rifiutato questa carta. Provane un’altra.",
    )


class CardInUseError(ApiError):
    status = 409
    code = "card_in_use"
    message = LocalizedText(
        en="This card is paying for a stay. Stop that payment first.",
        it="Questa carta sta pagando una sosta. Prima interrompi il pagamento.",
    )


class CardLimitError(ApiError):
    status = 409
    code = "card_limit"
    message = LocalizedText(
        en="You can save up to {max_count} cards. Remove one to add another.",
        it="Puoi salvare al massimo {max_count} carte. Rimuovine una per aggiungerne un’altra.",
    )


class SessionNotFoundError(ApiError):
    status = 404
    code = "payment_session_not_found"
    message = LocalizedText(
        en="This payment isn’t in your account.", it="Questo pagamento non è nel tuo account."
    )


class SessionRunningError(ApiError):
    status = 409
    code = "payment_session_running"
    message = LocalizedText(
        en="You’re already paying for this stay.", it="Stai già pagando questa sosta."
    )


class SessionStoppedError(ApiError):
    status = 409
    code = "payment_session_stopped"
    message = LocalizedText(
        en="This payment has already stopped. Start a new one to keep paying.",
        it="Questo pagamento è già terminato. Avviane uno nuovo per continuare a pagare.",
    )
