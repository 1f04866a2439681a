"""An item's text and prices, which derive from its attributes. The caller saves the item."""

from ai.results import ListingFacts
from ai.taxonomy import Category, Colour, Condition, Department, Pattern
from listings.models import Item
from listings.services.listing_ai import get_listing_ai

TEXT_FIELDS = frozenset({"title", "description", "hashtags"})
# A change to any of these refreshes the listing.
INPUT_FIELDS = frozenset({*ListingFacts.__dataclass_fields__, "language", "currency"})
TEXT_SEED_COUNT = 1_000_000


def refresh_listing(item: Item) -> None:
    refresh_text(item)
    refresh_prices(item)


def refresh_text(item: Item) -> None:
    facts = build_facts(item)
    if not facts.describes_garment:
        item.set_unless_edited(title="", description="", hashtags=[])
        return
    # The id seeds the wording, so that the items of one batch read differently.
    variant = item.id.int % TEXT_SEED_COUNT + item.discarded_history_count + len(item.regeneration_history)
    text = get_listing_ai().write_text(facts, item.language, variant)
    item.set_unless_edited(title=text.title, description=text.description, hashtags=text.hashtags)


def refresh_prices(item: Item) -> None:
    facts = build_facts(item)
    suggestion = get_listing_ai().suggest_prices(facts, item.currency) if facts.describes_garment else None
    if suggestion is None:
        item.price_quick = item.price_fair = item.price_max = item.price_basis = None
    else:
        item.price_quick, item.price_fair, item.price_max = suggestion.quick, suggestion.fair, suggestion.maximum
        item.price_basis = {
            "sample_count": suggestion.sample_count,
            "brand": suggestion.basis_brand,
            "is_rough": suggestion.is_rough,
        }
    apply_price_choice(item)


def apply_price_choice(item: Item) -> None:
    """Set the chosen price to the selected suggestion. A custom price stays."""
    if item.price_choice:
        item.price_chosen = getattr(item, f"price_{item.price_choice}")


def build_facts(item: Item) -> ListingFacts:
    return ListingFacts(
        condition=Condition(item.condition),
        department=Department(item.department) if item.department else None,
        category=Category(item.category) if item.category else None,
        colour=Colour(item.colour) if item.colour else None,
        pattern=Pattern(item.pattern) if item.pattern else None,
        brand=item.brand,
        size=item.size,
        material=item.material,
        seller_note=item.seller_note,
    )
