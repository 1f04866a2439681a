from tests.support.fake_ai import encode_test_photo

BUYER_MESSAGE = "Can you post it to my work address?"
COOKIE_VALUE = "cookie-value-7f3a"


def test_logs_hold_no_token_cookie_or_buyer_message(stack, seller, enable_fault):
    client = seller.client
    client.send_request("POST", "/auth/magic", json={"email": "seller@example.com"})
    link_token = client.fetch_json("/dev/inbox.json")[0]["token"]
    client.send_request("POST", "/auth/magic/verify", json={"token": link_token})
    seller.create_grouped_batch([encode_test_photo()])
    thread = {"messages": [{"sender": "buyer", "text": BUYER_MESSAGE}], "listing": None, "sellerLanguage": "en"}
    with enable_fault("failed_suggestion"):
        client.send_request("POST", "/threads/suggest", json=thread, cookies={"sessionid": COOKIE_VALUE})

    logs = stack.read_logs()

    assert "The reply model failed." in logs
    assert [secret for secret in (client.token, link_token, COOKIE_VALUE, BUYER_MESSAGE) if secret in logs] == []
