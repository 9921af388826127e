from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from plans.models import Store, SubscriptionStatus
from users.models import Plan


class PlanOfferSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(Plan.values)
    scan_limit = serializers.IntegerField()
    query_limit = serializers.IntegerField()
    is_fair_use = serializers.BooleanField()
    period_days = serializers.IntegerField(allow_null=True)
    product_id = serializers.CharField(allow_null=True)


class SubscriptionSerializer(CamelCaseSerializer):
    store = serializers.ChoiceField(Store.values)
    product_id = serializers.CharField()
    status = serializers.ChoiceField(SubscriptionStatus.values)
    expires_at = serializers.DateTimeField()
    will_renew = serializers.BooleanField()


class ReceiptSerializer(CamelCaseSerializer):
    store = serializers.ChoiceField(Store.values)
    receipt = serializers.RegexField(
        # Base64url segments. A first dot would change the path of the request to Google.
        r"^[A-Za-z0-9_-][A-Za-z0-9_.-]*$",
        max_length=20_000,
        help_text="Apple's signed transaction, or Google's purchase token.",
    )


class AppleNotificationSerializer(CamelCaseSerializer):
    signed_payload = serializers.CharField(max_length=100_000)
