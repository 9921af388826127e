"""Converts every failure into the one error shape of the API."""

import logging
from collections.abc import Mapping
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# OSError covers the media store, such as a full disk.
DEPENDENCY_ERRORS = (OperationalError, InterfaceError, RedisError, BrokerError, OSError)

CODES_BY_STATUS = {
    401: ErrorCode.NOT_AUTHENTICATED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def handle_exception(exception: Exception, context: Mapping[str, Any]) -> Response | None:
    """Return the response for `exception`, or None to let Django report a server error."""
    error = convert_exception(exception)
    if error is None:
        return None
    response = Response(error.body, status=error.code.status_code)
    if error.code is ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    if "retryAfterSeconds" in error.body:
        response["Retry-After"] = str(error.body["retryAfterSeconds"])
    return response


def convert_exception(exception: Exception) -> ApiError | None:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        return convert_validation_error(exception)
    if isinstance(exception, exceptions.APIException):
        code = CODES_BY_STATUS.get(exception.status_code, ErrorCode.VALIDATION_FAILED)
        return ApiError(code, str(exception.default_detail))
    if isinstance(exception, Http404):
        return ApiError(ErrorCode.NOT_FOUND, "The resource does not exist.")
    if isinstance(exception, DEPENDENCY_ERRORS):
        logger.error("A dependency failed with %s.", type(exception).__name__, exc_info=exception)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "A dependency is unavailable. Retry later.")
    return None


def convert_validation_error(exception: exceptions.ValidationError) -> ApiError:
    codes = exception.get_codes()
    codes_by_field = codes if isinstance(codes, dict) else {"non_field_errors": codes}
    field_errors = {field: flatten_codes(codes) for field, codes in codes_by_field.items()}
    detail = f"Invalid fields: {', '.join(field_errors)}."
    return ApiError(ErrorCode.VALIDATION_FAILED, detail, {"fieldErrors": field_errors})


def flatten_codes(codes: object) -> list[str]:
    """Return the error codes of a field, including those of its items and nested fields."""
    if isinstance(codes, dict):
        codes = list(codes.values())
    if isinstance(codes, list):
        return [code for nested_codes in codes for code in flatten_codes(nested_codes)]
    return [str(codes)]


def create_error_response(code: ErrorCode, detail: str) -> JsonResponse:
    return JsonResponse(ApiError(code, detail).body, status=code.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(ErrorCode.VALIDATION_FAILED, "The request is malformed.")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(ErrorCode.NOT_FOUND, "No route matches the path.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return create_error_response(ErrorCode.SERVER_ERROR, "The server failed unexpectedly.")
