from unittest.mock import patch

import pytest

from accounts.models import MagicLink, User


@pytest.fixture(autouse=True)
def staff_user(server):
    return User.objects.create_superuser("staff@example.com", "password")


@pytest.fixture
def staff_client(client, staff_user):
    client.force_login(staff_user)
    return client


def sign_in(client, email, password):
    return client.post("/admin/login/", {"username": email, "password": password})


def test_sign_in_ignores_the_letter_case_of_the_address(client):
    sign_in(client, "Staff@Example.com", "password")

    assert client.get("/admin/").status_code == 200


def test_sign_in_is_throttled(client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "admin_sign_in": "1/hour"}
    sign_in(client, "staff@example.com", "wrong")

    assert "Too many sign-in attempts" in sign_in(client, "staff@example.com", "password").text


def test_account_without_an_address_is_found_by_its_id(staff_client):
    user = User.objects.create(apple_subject="apple-user-1")

    response = staff_client.get("/admin/accounts/user/", {"q": user.id})

    assert list(response.context["cl"].result_list) == [user]


def test_deactivation_ends_the_sessions(staff_client, user, api_client):
    staff_client.post(f"/admin/accounts/user/{user.id}/change/", {"is_active": False})

    assert api_client.get("/account").status_code == 401


def test_deactivation_ends_the_event_streams(staff_client, user):
    with patch("accounts.admin.close_event_streams") as close_event_streams:
        staff_client.post(f"/admin/accounts/user/{user.id}/change/", {"is_active": False})

    close_event_streams.assert_called_once_with(user.id)


def test_deletion_page_does_not_list_the_accounts_rows(staff_client, user, ready_item):
    page = staff_client.get(f"/admin/accounts/user/{user.id}/delete/").text

    assert (user.email in page, ready_item["id"] in page) == (True, False)


def test_deletion_removes_the_sign_in_links(staff_client, user, api_client):
    api_client.post("/auth/magic", {"email": user.email})

    staff_client.post(f"/admin/accounts/user/{user.id}/delete/", {"post": "yes"})

    assert not MagicLink.objects.exists()
