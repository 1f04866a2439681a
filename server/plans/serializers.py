from rest_framework import serializers

from api.serializers import CamelCaseSerializer
from plans.catalogue import BillingPeriod, PaidPlan, Plan


class PlanOfferSerializer(CamelCaseSerializer):
    id = serializers.ChoiceField(PaidPlan.choices)
    monthly_generation_count = serializers.IntegerField()
    monthly_price = serializers.DecimalField(max_digits=6, decimal_places=2)
    yearly_price = serializers.DecimalField(max_digits=6, decimal_places=2)


class PlanCatalogueSerializer(CamelCaseSerializer):
    plans = PlanOfferSerializer(many=True)
    currency = serializers.CharField()
    trial_day_count = serializers.IntegerField()
    is_purchase_available = serializers.BooleanField(help_text="False when the server has no purchase verifier.")


class EntitlementSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(Plan.choices)
    plan_period = serializers.ChoiceField(BillingPeriod.choices, allow_null=True)
    expires_at = serializers.DateTimeField(allow_null=True)
    trial_ends_at = serializers.DateTimeField(allow_null=True, help_text="Set only during a trial.")
    is_trial_available = serializers.BooleanField()


class QuotaSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(Plan.choices)
    limit = serializers.IntegerField(help_text="Pushes in total on Free; generations a month on a paid plan.")
    remaining = serializers.IntegerField(help_text="What is left of `limit`.")
    remaining_generations = serializers.IntegerField(help_text="How many items can be generated now, on any plan.")
    resets_at = serializers.DateTimeField(allow_null=True, help_text="Null on Free and during a trial.")


class TrialSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(PaidPlan.choices)
    period = serializers.ChoiceField(BillingPeriod.choices)


class PurchaseSerializer(CamelCaseSerializer):
    receipt = serializers.CharField(max_length=100_000)
