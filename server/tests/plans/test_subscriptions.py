from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from accounts.models import User
from dev.purchase_verifier import FakePurchaseVerifier
from plans.purchases import VerifiedPurchase
from tests.support.clients import get_error, get_json
from tests.support.flows import create_ready_items, get_quota, purchase_plan, reload_item

TRIAL = {"plan": "pro", "period": "year"}
RECEIPT = {"receipt": "starter:month:1"}


def get_entitlement(client):
    return get_json(client.get("/entitlement"))


def test_catalogue_lists_the_plans_with_their_prices(api_client):
    plans = get_json(api_client.get("/plans"))["plans"]

    assert [(plan["id"], plan["monthlyPrice"], plan["yearlyPrice"]) for plan in plans] == [
        ("starter", "3.99", "39.99"),
        ("pro", "9.99", "99.99"),
        ("business", "19.99", "199.99"),
    ]


@pytest.mark.parametrize(("hour_count", "expected_plan"), [(7 * 24 - 1, "pro"), (7 * 24 + 1, "free")])
def test_trial_lasts_seven_days(api_client, time_machine, hour_count, expected_plan):
    api_client.post("/trial", TRIAL)

    time_machine.move_to(timedelta(hours=hour_count))

    assert get_entitlement(api_client)["plan"] == expected_plan


def test_second_trial_is_refused(api_client, time_machine):
    api_client.post("/trial", TRIAL)
    time_machine.move_to(timedelta(days=30))

    assert get_error(api_client.post("/trial", TRIAL)) == (409, "trialUnavailable")


def test_purchase_ends_the_trial(api_client):
    api_client.post("/trial", TRIAL)

    entitlement = purchase_plan(api_client, "business", "year")

    assert (entitlement["plan"], entitlement["planPeriod"], entitlement["trialEndsAt"]) == ("business", "year", None)


def test_expired_subscription_keeps_the_items(api_client, time_machine):
    purchase_plan(api_client)
    [item] = create_ready_items(api_client)

    time_machine.move_to(timedelta(days=32))

    assert (get_entitlement(api_client)["plan"], reload_item(api_client, item)) == ("free", item)


def test_purchase_is_refused_without_a_verifier(api_client, settings):
    settings.PURCHASE_VERIFIER = ""

    assert get_error(api_client.post("/purchases", RECEIPT)) == (409, "purchasesUnavailable")


def test_catalogue_offers_no_purchase_without_a_verifier(api_client, settings):
    settings.PURCHASE_VERIFIER = ""

    assert not get_json(api_client.get("/plans"))["isPurchaseAvailable"]


def test_rejected_receipt_is_refused(api_client):
    assert get_error(api_client.post("/purchases", {"receipt": "forged"})) == (400, "purchaseInvalid")


def test_receipt_of_another_account_is_refused(api_client, other_client):
    api_client.post("/purchases", RECEIPT)

    assert get_error(other_client.post("/purchases", RECEIPT)) == (409, "purchaseAlreadyUsed")


def test_restoring_a_purchase_does_not_reset_the_month(api_client):
    api_client.post("/purchases", RECEIPT)
    create_ready_items(api_client)

    api_client.post("/purchases", RECEIPT)

    assert get_quota(api_client)["remaining"] == 29


def test_restoring_an_old_purchase_keeps_the_current_plan(api_client, monkeypatch):
    purchase_plan(api_client, "pro")
    last_year = timezone.now() - timedelta(days=365)
    old_purchase = VerifiedPurchase("old", "starter", "month", last_year, last_year + timedelta(days=30))
    monkeypatch.setattr(FakePurchaseVerifier, "verify_receipt", Mock(return_value=old_purchase))

    assert get_json(api_client.post("/purchases", RECEIPT))["plan"] == "pro"


def test_staff_can_set_a_plan_in_the_admin(api_client, user, client):
    client.force_login(User.objects.create_superuser("staff@example.com", "password"))
    dates = {"started_at_0": "2020-01-01", "started_at_1": "0:00", "expires_at_0": "2999-01-01", "expires_at_1": "0:00"}

    client.post("/admin/plans/subscription/add/", {"user": user.id, "plan": "business", "period": "month", **dates})

    assert get_entitlement(api_client)["plan"] == "business"
