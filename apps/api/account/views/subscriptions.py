from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from account.serializers import ProfileSerializer
from account.state import get_account_state
from core.rate_limits import RateLimit
from core.serializers import parse_input
from plans.receipts import redeem_receipt
from plans.serializers import ReceiptSerializer
from users.authentication import get_profile

RECEIPT_RATE_LIMIT = RateLimit("receipts-per-profile", 60, timedelta(hours=1))


class ReceiptVerificationView(APIView):
    @extend_schema(
        operation_id="verifyReceipt", request=ReceiptSerializer, responses=ProfileSerializer
    )
    def post(self, request: Request) -> Response:
        """Verifies a store receipt and applies its plan. Repeating the call changes nothing."""
        fields = parse_input(ReceiptSerializer, request.data)
        profile = get_profile(request)
        RECEIPT_RATE_LIMIT.consume(profile.id)
        redeem_receipt(profile=profile, **fields)
        profile.refresh_from_db(fields=["plan", "plan_expires_at"])
        return Response(ProfileSerializer(get_account_state(profile)).data)
