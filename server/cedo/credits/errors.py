from cedo.core.errors import ApiError
from cedo.core.locales import LocalizedText


class InsufficientCreditsError(ApiError):
    status = 409
    code = "insufficient_credits"
    message = LocalizedText(
        en="Not enough credits: you need {missing_count} more.",
        it="Crediti insufficienti: te ne servono ancora {missing_count}.",
    )
