from cedo.core.errors import ApiError
from cedo.core.locales import LocalizedText


class CouponNotFoundError(ApiError):
    status = 404
    code = "coupon_not_found"
    message = LocalizedText(
        en="This offer is no longer available.", it="Questa offerta non è più disponibile."
    )


class CouponExpiredError(ApiError):
    status = 409
    code = "coupon_expired"
    message = LocalizedText(en="This offer has expired.", it="Questa offerta è scaduta.")


class CouponSoldOutError(ApiError):
    status = 409
    code = "coupon_sold_out"
    message = LocalizedText(en="This offer is sold out.", it="Questa offerta è esaurita.")


class CouponCostChangedError(ApiError):
    status = 409
    code = "coupon_cost_changed"
    message = LocalizedText(
        en="The cost of this offer has changed. Check it and try again.",
        it="Il costo di questa offerta è cambiato. Controllalo e riprova.",
    )


class RedeemingSuspendedError(ApiError):
    status = 403
    code = "redeeming_suspended"
    message = LocalizedText(
        en="Redeeming is paused on your account while we check it.",
        it="I riscatti del tuo account sono sospesi mentre facciamo una verifica.",
    )


class RedemptionNotFoundError(ApiError):
    status = 404
    code = "redemption_not_found"
    message = LocalizedText(
        en="This coupon isn’t in your account.", it="Questo coupon non è nel tuo account."
    )


class CounterLinkInvalidError(ApiError):
    status = 404
    code = "counter_link_invalid"
    message = LocalizedText(
        en="This counter link is no longer active. Use the one in our latest e-mail to you.",
        it="Questo link per la cassa non è più attivo. Usa quello della nostra ultima e-mail.",
    )


class EditConflictError(ApiError):
    status = 409
    code = "edit_conflict"
    message = LocalizedText(
        en="Someone else saved a change while you were editing. Nothing of yours was saved.",
        it="Qualcun altro ha salvato una modifica nel frattempo. Le tue non sono state salvate.",
    )


class StockChangedError(ApiError):
    status = 409
    code = "stock_changed"
    message = LocalizedText(
        en="Drivers redeemed this coupon while you were editing: the stock is now {stock}.",
        it="Nel frattempo il coupon è stato riscattato: la disponibilità ora è {stock}.",
    )


class InvalidImageError(ApiError):
    status = 422
    code = "invalid_image"
    message = LocalizedText(
        en="Choose a JPEG, PNG or WebP image of up to 10 MB and 50 megapixels.",
        it="Scegli un’immagine JPEG, PNG o WebP fino a 10 MB e 50 megapixel.",
    )


class RequestAlreadyDecidedError(ApiError):
    status = 409
    code = "request_already_decided"
    message = LocalizedText(
        en="This request has already been answered.", it="Questa richiesta ha già avuto risposta."
    )
