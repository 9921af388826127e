from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from users.models import Plan


class PlanOfferSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(Plan.values)
    scan_limit = serializers.IntegerField()
    query_limit = serializers.IntegerField()
    is_fair_use = serializers.BooleanField()
    period_days = serializers.IntegerField(allow_null=True)
    product_id = serializers.CharField(allow_null=True)
