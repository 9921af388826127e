from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import parse_input
from core.views import PublicView
from plans.apple_notifications import process_notification
from plans.offers import PLAN_OFFERS
from plans.serializers import AppleNotificationSerializer, PlanOfferSerializer


class PlanListView(APIView):
    @extend_schema(operation_id="listPlans", responses=PlanOfferSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(PlanOfferSerializer(PLAN_OFFERS.values(), many=True).data)


class AppleNotificationView(PublicView):
    # The App Store calls this route, and the app does not. Its signature authenticates it.
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        process_notification(**parse_input(AppleNotificationSerializer, request.data))
        return Response(status=200)
