"""Checks that PostgreSQL and Redis answer, and creates a missing development database."""

from urllib.parse import urlsplit

import psycopg
from django.conf import settings
from django.core.management.base import CommandError
from psycopg import sql
from redis import RedisError

from config.settings.environment import env
from core.redis_client import get_redis


def check_redis() -> None:
    try:
        get_redis().ping()
    except RedisError as error:
        raise CommandError(
            f"Redis does not answer at {urlsplit(settings.REDIS_URL).hostname}: start it, or set "
            f"REDIS_URL to its address, such as redis://localhost:6379/0 ({error})"
        ) from error


def connect_to_maintenance_database() -> psycopg.Connection:
    try:
        return psycopg.connect(
            env.str("DATABASE_URL"), dbname="postgres", autocommit=True, connect_timeout=3
        )
    except psycopg.Error as error:
        raise CommandError(
            "PostgreSQL refused the connection: start it, or set DATABASE_URL to its address, such "
            f"as postgres://USER:PASSWORD@localhost:5432/mizizi ({str(error).splitlines()[0]})"
        ) from error


def create_database(*, should_replace: bool) -> None:
    database_name = str(settings.DATABASES["default"]["NAME"])
    identifier = sql.Identifier(database_name)
    with connect_to_maintenance_database() as connection:
        if should_replace:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
