from cedo.core.errors import ApiError
from cedo.core.locales import LocalizedText


class SpaceNotFoundError(ApiError):
    status = 404
    code = "space_not_found"
    message = LocalizedText(
        en="This space is no longer available.", it="Questo posto non è più disponibile."
    )


class SpaceTakenError(ApiError):
    status = 409
    code = "space_taken"
    message = LocalizedText(
        en="Another driver has just taken this space.",
        it="Qualcun altro ha appena preso questo posto.",
    )


class SpaceNotFreeError(ApiError):
    status = 409
    code = "space_not_free"
    message = LocalizedText(
        en="The driver isn’t due to leave yet.", it="Chi ha parcheggiato non deve ancora partire."
    )


class OwnSpaceError(ApiError):
    status = 403
    code = "own_space"
    message = LocalizedText(
        en="This is your own space: it’s there for another driver.",
        it="Questo è il tuo posto: è a disposizione di qualcun altro.",
    )
