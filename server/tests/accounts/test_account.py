from datetime import timedelta

import pytest
from django.apps import apps

from accounts.models import MagicLink
from accounts.tasks import delete_expired_credentials
from listings.tasks import delete_unreferenced_images
from tests.support.clients import create_session_client, get_error, get_json
from tests.support.flows import (
    create_generating_item,
    create_ready_items,
    list_stored_files,
    purchase_plan,
    push_item,
    run_before,
    run_jobs,
)


def list_populated_models():
    models = (model for model in apps.get_models() if not model.__module__.startswith("django."))
    return [model.__name__ for model in models if model.objects.exists()]


def test_settings_are_saved(api_client):
    changes = {
        "listingLanguage": "it",
        "interfaceLanguage": "de",
        "currency": "GBP",
        "timeZone": "Europe/London",
        "defaultPriceChoice": "quick",
        "isStudioDefault": False,
    }

    api_client.patch("/account", changes)

    assert get_json(api_client.get("/account")).items() >= changes.items()


@pytest.mark.parametrize("changes", [{"currency": "EURO"}, {"timeZone": "Mars/Olympus"}, {"interfaceLanguage": "it"}])
def test_invalid_setting_is_refused(api_client, changes):
    assert get_error(api_client.patch("/account", changes)) == (400, "invalidRequest")


def test_settings_cannot_change_the_address_the_plan_or_the_role(api_client, user):
    api_client.patch("/account", {"email": "other@example.com", "plan": "pro", "isStaff": True})

    user.refresh_from_db()
    assert (user.email, user.is_staff) == ("seller@example.com", False)
    assert get_json(api_client.get("/entitlement"))["plan"] == "free"


def test_sign_out_ends_only_that_devices_session(api_client, user):
    second_device = create_session_client(user)

    api_client.delete("/auth/session")

    assert [client.get("/account").status_code for client in (api_client, second_device)] == [401, 200]


def test_session_beyond_the_limit_ends_the_least_recently_used(api_client, user, monkeypatch):
    monkeypatch.setattr("accounts.services.MAX_SESSIONS_PER_ACCOUNT", 2)

    clients = [api_client, create_session_client(user), create_session_client(user)]

    assert [client.get("/account").status_code for client in clients] == [401, 200, 200]


def test_only_a_session_idle_for_a_year_is_deleted(api_client, user, time_machine):
    active_device = create_session_client(user)
    time_machine.move_to(timedelta(days=200))
    active_device.get("/account")
    time_machine.shift(timedelta(days=200))

    delete_expired_credentials()

    assert [client.get("/account").status_code for client in (api_client, active_device)] == [401, 200]


def test_old_links_are_deleted(anonymous_client, time_machine):
    anonymous_client.post("/auth/magic", {"email": "old@example.com"})
    time_machine.move_to(timedelta(days=3))
    anonymous_client.post("/auth/magic", {"email": "recent@example.com"})

    delete_expired_credentials()

    assert MagicLink.objects.get().email == "recent@example.com"


def test_deletion_removes_every_row_and_file(api_client, user, extension_client):
    api_client.post("/auth/magic", {"email": user.email})
    api_client.post("/pairing/code")
    purchase_plan(api_client)
    push_item(api_client, create_ready_items(api_client)[0])
    create_generating_item(api_client)

    api_client.delete("/account")
    delete_unreferenced_images()

    assert (list_populated_models(), list_stored_files()) == ([], [])


def test_deletion_during_a_generation_leaves_nothing(api_client, fake_ai, monkeypatch):
    create_generating_item(api_client)
    run_before(monkeypatch, fake_ai, "render_studio", lambda: api_client.delete("/account"))

    run_jobs()
    delete_unreferenced_images()

    assert (list_populated_models(), list_stored_files()) == ([], [])


def test_deletion_leaves_other_accounts_alone(api_client, other_client, ready_item):
    create_ready_items(other_client)

    other_client.delete("/account")
    delete_unreferenced_images()

    assert api_client.get(f"/photos/{ready_item['photos'][0]['id']}").status_code == 200
