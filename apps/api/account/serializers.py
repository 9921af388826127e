from rest_framework import serializers

from core.languages import LANGUAGES
from core.serializers import CamelCaseSerializer, PlanStateSerializer
from plans.serializers import SubscriptionSerializer
from users.models import Role


class ProfileSerializer(CamelCaseSerializer):
    """Serializes an `AccountState`."""

    id = serializers.UUIDField(source="profile.id")
    email = serializers.CharField(source="profile.user.email")
    display_name = serializers.CharField(source="profile.display_name")
    language = serializers.ChoiceField(LANGUAGES, source="profile.language")
    role = serializers.ChoiceField(Role.values, source="profile.role")
    created_at = serializers.DateTimeField(source="profile.created_at")
    plan_state = PlanStateSerializer()
    subscription = SubscriptionSerializer(allow_null=True)


class ProfileUpdateSerializer(CamelCaseSerializer):
    display_name = serializers.CharField(min_length=2, max_length=40, required=False)
    language = serializers.ChoiceField(LANGUAGES, required=False)


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    is_new_profile = serializers.BooleanField()
    profile = ProfileSerializer()
