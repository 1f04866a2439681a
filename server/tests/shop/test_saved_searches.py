from collections import Counter

import pytest

from tests.support.clients import call_concurrently, create_session_client, get_error, get_json
from tests.support.shop_flows import list_searches, save_search


def test_repeated_save_replaces_the_search(api_client):
    search = get_json(save_search(api_client, brand="COS"))

    save_search(api_client, search["id"], keywords=" linen shirt ", size=" ")

    assert [(row["keywords"], row["brand"], row["size"]) for row in list_searches(api_client)] == [
        ("linen shirt", None, None)
    ]


@pytest.mark.parametrize(("brand", "expected_status"), [("COS", 200), (None, 400)])
def test_search_needs_keywords_or_a_brand(api_client, brand, expected_status):
    assert save_search(api_client, keywords=" ", brand=brand).status_code == expected_status


def test_11th_search_is_refused(api_client):
    for _ in range(10):
        save_search(api_client)

    assert get_error(save_search(api_client)) == (409, "savedSearchLimitReached")
    assert len(list_searches(api_client)) == 10


def test_search_is_deleted(api_client):
    search = get_json(save_search(api_client))

    api_client.delete(f"/saved-searches/{search['id']}")

    assert list_searches(api_client) == []


def test_another_account_cannot_read_or_change_a_search(api_client, other_client):
    search = get_json(save_search(api_client))

    save_search(other_client, search["id"], keywords="boots")
    other_client.delete(f"/saved-searches/{search['id']}")

    assert (list_searches(api_client), list_searches(other_client)) == ([search], [])


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_stop_exactly_at_the_limit(user):
    responses = call_concurrently(lambda _: save_search(create_session_client(user)), range(20))

    assert Counter(response.status_code for response in responses) == {200: 10, 409: 10}
