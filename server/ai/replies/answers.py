"""Chooses the templates that can answer each intent, best first."""

from dataclasses import dataclass
from decimal import Decimal

from ai.prices.suggestion import MIN_PRICE
from ai.replies.enquiry import Enquiry
from ai.replies.negotiation import MAX_DISCOUNT, compute_counter_price
from ai.results import Availability, Intent, ReplyKind, ThreadListing

TEMPLATE_KEYS = {
    Intent.AVAILABILITY: ["available", "available_to_buy", "available_any_questions"],
    Intent.SIZE: ["measurements", "size", "which_measurements", "usual_size"],
    Intent.CONDITION: ["condition", "condition_which_part", "need_to_check"],
    Intent.MATERIAL: ["material", "material_label_photo", "need_to_check"],
    Intent.SHIPPING: ["shipping_needed_by", "shipping_options", "shipping_tracking"],
    Intent.BUNDLE: ["bundle_which_items", "bundle_make_offer", "bundle_refusal"],
    Intent.RESERVATION: ["reservation_until_when", "reservation_refusal"],
    Intent.PHOTOS: ["photos_which_part", "photos_refusal"],
    Intent.AUTHENTICITY: ["brand", "authenticity_which_details", "need_to_check"],
    Intent.THANKS: ["welcome", "thanks_too", "welcome_any_questions"],
    Intent.OFF_PLATFORM: ["off_platform_refusal", "off_platform_safety"],
    Intent.OTHER: ["how_can_i_help", "need_to_check", "any_questions"],
}
UNAVAILABILITY_KEYS = {
    Availability.RESERVED: ["reserved", "reserved_check_later"],
    Availability.UNAVAILABLE: ["unavailable", "unavailable_see_others"],
}
PURCHASE_INTENTS = (Intent.AVAILABILITY, Intent.OFFER, Intent.LOWEST_PRICE, Intent.RESERVATION)


@dataclass(frozen=True)
class Answer:
    template_key: str
    kind: ReplyKind = ReplyKind.ANSWER
    price: Decimal | None = None


def list_answers(intent: Intent, enquiry: Enquiry, listing: ThreadListing | None) -> list[Answer]:
    availability = listing.availability if listing else Availability.UNAVAILABLE
    if intent in PURCHASE_INTENTS and availability != Availability.AVAILABLE:
        return [Answer(key) for key in UNAVAILABILITY_KEYS[availability]]
    if listing and intent in (Intent.OFFER, Intent.LOWEST_PRICE):
        return list_price_answers(enquiry, listing)
    return [Answer(key) for key in TEMPLATE_KEYS[intent]]


def list_price_answers(enquiry: Enquiry, listing: ThreadListing) -> list[Answer]:
    # A bulk change can leave the price below the floor.
    floor_price = min(listing.floor_price or MIN_PRICE, listing.price)
    asking_price = max(enquiry.quoted_price or listing.price, floor_price)
    if enquiry.offer_price and enquiry.offer_price >= listing.price:
        return [Answer("listed_price", ReplyKind.ACCEPT, listing.price)]
    if enquiry.offer_price:
        return list_offer_answers(enquiry.offer_price, asking_price, floor_price)

    answers = [Answer("firm", price=asking_price), Answer("make_offer")]
    lowest_price = compute_counter_price(asking_price, None, floor_price)
    return [Answer("lowest", price=lowest_price), *answers] if lowest_price and not enquiry.quoted_price else answers


def list_offer_answers(offer_price: Decimal, asking_price: Decimal, floor_price: Decimal) -> list[Answer]:
    is_below_floor = offer_price < floor_price
    acceptance = Answer("accept", ReplyKind.ACCEPT_BELOW_FLOOR if is_below_floor else ReplyKind.ACCEPT, offer_price)
    refusal = Answer("decline", ReplyKind.DECLINE)
    if offer_price >= asking_price:
        return [acceptance, refusal]

    counter_price = compute_counter_price(asking_price, offer_price, floor_price)
    counter = Answer("counter" if counter_price else "firm", ReplyKind.COUNTER_OFFER, counter_price or asking_price)
    # The app shows the first reply most prominently, so it must not be the acceptance of a poor offer.
    is_poor_offer = is_below_floor or offer_price < asking_price * (1 - MAX_DISCOUNT)
    return [counter, refusal, acceptance] if is_poor_offer else [acceptance, counter, refusal]
