from uuid import uuid4

from tests.support.clients import get_json

SHOP_PATH = "/shops/shop-1"


def get_usage(client, tool):
    return get_json(client.get("/usage"))[tool]


def request_reply_permit(client, permit_id=None):
    return client.put(f"/reply-permits/{permit_id or uuid4()}")


def request_bulk_change(client, **fields):
    body = {"id": uuid4(), "listingId": "1", "oldPrice": "10.00", "newPrice": "9.00", **fields}
    return client.post(f"{SHOP_PATH}/price-changes", body)


def report_change(client, change, *, is_applied):
    return client.post(f"/price-changes/{change['id']}/result", {"isApplied": is_applied})


def list_changes(client, **query):
    return get_json(client.get(f"{SHOP_PATH}/price-changes", query))["results"]


def save_rule(client, listing_id="1", **fields):
    body = {"enabled": True, "dropPercent": 10, "floorPrice": "5.00", "likeCount": 3, **fields}
    return client.put(f"{SHOP_PATH}/price-rules/{listing_id}", body)


def list_rules(client, shop_path=SHOP_PATH):
    return get_json(client.get(f"{shop_path}/price-rules"))["results"]


def save_search(client, search_id=None, **fields):
    return client.put(f"/saved-searches/{search_id or uuid4()}", {"keywords": "wool coat", "enabled": True, **fields})


def list_searches(client):
    return get_json(client.get("/saved-searches"))["results"]
