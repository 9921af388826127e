"""A local mock of Google's token endpoint and the Play Developer API, for tests."""

import json
import re
from datetime import timedelta
from functools import cache
from http.server import BaseHTTPRequestHandler, HTTPServer
from typing import Any
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone

ACCESS_TOKEN = "mock-access-token"
PURCHASES_PATH = "/applications/app.mizizi/purchases"


@cache
def get_service_account_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(65537, 2048)


def build_subscription(
    *, state: str = "ACTIVE", plan: str = "practitioner", days_left: float = 30, **fields: Any
) -> dict[str, Any]:
    line_item = {
        "productId": f"mizizi.{plan}.monthly",
        "expiryTime": (timezone.now() + timedelta(days=days_left)).isoformat(),
        "autoRenewingPlan": {} if state in ("CANCELED", "EXPIRED") else {"autoRenewEnabled": True},
    }
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "startTime": "2026-01-01T10:30:00.123456789Z",
        "lineItems": [line_item],
        **fields,
    }


class GooglePlayServer(HTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), GooglePlayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.subscriptions: dict[str, dict[str, Any]] = {}
        self.failing_methods: set[str] = set()
        self.token_request_count = 0

    def build_service_account(self) -> dict[str, str]:
        private_key = get_service_account_key().private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        return {
            "client_email": "billing@example.test",
            "private_key": private_key.decode(),
            "token_uri": f"{self.url}/token",
        }

    def issue_token(self, form: dict[str, list[str]]) -> tuple[int, object]:
        public_key = get_service_account_key().public_key()
        claims = jwt.decode(
            form["assertion"][0], public_key, ["RS256"], audience=f"{self.url}/token"
        )
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return 400, {"error": "invalid_scope"}
        self.token_request_count += 1
        return 200, {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    def answer_api_request(self, method: str, path: str) -> tuple[int, object]:
        if method in self.failing_methods:
            return 503, {}
        patterns = {
            "GET": "/subscriptionsv2/tokens/([^/]+)",
            "POST": "/subscriptions/[^/]+/tokens/([^/]+):acknowledge",
        }
        match = re.fullmatch(PURCHASES_PATH + patterns[method], path)
        if match is None or match[1] not in self.subscriptions:
            return 400, {}
        subscription = self.subscriptions[match[1]]
        if method == "GET":
            return 200, subscription
        subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return 200, {}


class GooglePlayHandler(BaseHTTPRequestHandler):
    server: GooglePlayServer

    def do_GET(self) -> None:
        self.answer_request()

    def do_POST(self) -> None:
        self.answer_request()

    def answer_request(self) -> None:
        content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        if self.path == "/token":
            status, body = self.server.issue_token(parse_qs(content.decode()))
        elif self.headers.get("Authorization") == f"Bearer {ACCESS_TOKEN}":
            status, body = self.server.answer_api_request(self.command, self.path)
        else:
            status, body = 401, {}
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())
