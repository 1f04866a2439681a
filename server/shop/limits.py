from datetime import timedelta

from shop.choices import ShopTool

DAILY_LIMITS = {
    ShopTool.BULK_PRICE: 100,
    ShopTool.LIKE_DROP: 30,
    ShopTool.REPLY_SEND: 50,
    # 10 searches at 48 checks each, plus the immediate checks of new and edited searches.
    ShopTool.ALERT_CHECK: 600,
}

MIN_DROP_PERCENT = 5
MAX_DROP_PERCENT = 30
LIKE_DROP_INTERVAL = timedelta(hours=24)
# A like check of this many listings fits in MAX_JSON_BODY_BYTES.
MAX_PRICE_RULES_PER_ACCOUNT = 2500
RECENT_REDUCTION_PERIOD = timedelta(days=7)

MAX_SAVED_SEARCHES_PER_ACCOUNT = 10
SEARCH_CHECK_INTERVAL = timedelta(minutes=30)
MAX_SEARCH_RESULT_COUNT = 200
MAX_SEEN_LISTINGS_PER_SEARCH = 500
MAX_MATCHES_PER_SEARCH = 20
