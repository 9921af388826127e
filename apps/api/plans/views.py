from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plans.offers import PLAN_OFFERS
from plans.serializers import PlanOfferSerializer


class PlanListView(APIView):
    @extend_schema(operation_id="listPlans", responses=PlanOfferSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(PlanOfferSerializer(PLAN_OFFERS.values(), many=True).data)
