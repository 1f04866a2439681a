"""The error codes of the API. Clients translate the code; the message is for developers."""

from enum import StrEnum
from typing import Self


class ErrorCode(StrEnum):
    """Each member is declared as its JSON value and its HTTP status."""

    http_status: int

    def __new__(cls, value: str, http_status: int = 400) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.http_status = http_status
        return member

    INVALID_REQUEST = "invalidRequest", 400
    UNAUTHENTICATED = "unauthenticated", 401
    NOT_FOUND = "notFound", 404
    REQUEST_TOO_LARGE = "requestTooLarge", 413
    THROTTLED = "throttled", 429
    SERVER_ERROR = "serverError", 500
    SERVICE_UNAVAILABLE = "serviceUnavailable", 503

    EMAIL_NOT_SENT = "emailNotSent", 503
    LINK_INVALID = "linkInvalid", 400
    LINK_EXPIRED = "linkExpired", 400
    LINK_USED = "linkUsed", 400
    APPLE_TOKEN_INVALID = "appleTokenInvalid", 400
    APPLE_UNAVAILABLE = "appleUnavailable", 503
    UNSUPPORTED_LANGUAGE = "unsupportedLanguage", 400

    QUOTA_EXCEEDED = "quotaExceeded", 402
    FREE_GENERATION_LIMIT_REACHED = "freeGenerationLimitReached", 402
    TRIAL_UNAVAILABLE = "trialUnavailable", 409
    PURCHASES_UNAVAILABLE = "purchasesUnavailable", 409
    PURCHASE_INVALID = "purchaseInvalid", 400
    PURCHASE_ALREADY_USED = "purchaseAlreadyUsed", 409

    PHOTO_EMPTY = "photoEmpty", 400
    PHOTO_TOO_LARGE = "photoTooLarge", 413
    PHOTO_TOO_MANY_PIXELS = "photoTooManyPixels", 400
    PHOTO_UNREADABLE = "photoUnreadable", 400
    STORAGE_FULL = "storageFull", 409
    BATCH_FULL = "batchFull", 409
    BATCH_EMPTY = "batchEmpty", 409
    BATCH_NOT_GROUPED = "batchNotGrouped", 409
    ITEM_FULL = "itemFull", 409
    ITEM_NEEDS_PHOTO = "itemNeedsPhoto", 409
    ITEM_ALREADY_GENERATED = "itemAlreadyGenerated", 409
    ITEM_NOT_GENERATED = "itemNotGenerated", 409
    ITEM_READ_ONLY = "itemReadOnly", 409
    ITEM_INCOMPLETE = "itemIncomplete", 409
    ITEM_BUSY = "itemBusy", 409
    CURRENCY_MISMATCH = "currencyMismatch", 409
    PUSH_IN_PROGRESS = "pushInProgress", 409
    PUSH_NOT_RESERVED = "pushNotReserved", 409

    PAIRING_CODE_INVALID = "pairingCodeInvalid", 400

    DAILY_LIMIT_REACHED = "dailyLimitReached", 409
    PRICE_RULE_LIMIT_REACHED = "priceRuleLimitReached", 409
    SAVED_SEARCH_LIMIT_REACHED = "savedSearchLimitReached", 409


class ApiError(Exception):
    """A refusal that services raise and the exception handler sends to the client."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def build_error_body(code: ErrorCode, message: str) -> dict[str, object]:
    return {"code": code, "message": message, "fieldErrors": []}
