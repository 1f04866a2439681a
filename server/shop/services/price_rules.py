from decimal import Decimal

from django.utils import timezone

from accounts.locking import lock_account
from accounts.models import User
from api.errors import ApiError, ErrorCode
from shop.limits import MAX_PRICE_RULES_PER_ACCOUNT
from shop.models import PriceRule


def save_price_rule(
    user: User,
    shop_id: str,
    listing_id: str,
    *,
    enabled: bool,
    drop_percent: int,
    floor_price: Decimal,
    like_count: int,
) -> PriceRule:
    """Create or change a listing's rule. Switching it on makes `like_count` the count that a drop must exceed."""
    with lock_account(user.id):
        rules = PriceRule.objects.filter(user=user)
        rule = rules.filter(shop_id=shop_id, listing_id=listing_id).first()
        if rule is None:
            if rules.count() >= MAX_PRICE_RULES_PER_ACCOUNT:
                message = f"An account has at most {MAX_PRICE_RULES_PER_ACCOUNT} price rules."
                raise ApiError(ErrorCode.PRICE_RULE_LIMIT_REACHED, message)
            rule = PriceRule(user=user, shop_id=shop_id, listing_id=listing_id)

        if not rule.enabled:
            rule.last_like_count = like_count
            rule.enabled_at = timezone.now()
        rule.enabled = enabled
        rule.drop_percent = drop_percent
        rule.floor_price = floor_price
        rule.save()
    return rule
