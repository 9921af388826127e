import resource
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import psycopg
import pytest
from redis import Redis

from dev.stack.api_calls import create_thread, send_question, send_scan
from dev.stack.processes import wait_until

SCAN_QUEUE_KEY = "mizizi:scans"


@contextmanager
def keep_stopped(process):
    process.stop()
    try:
        yield
    finally:
        process.start()


@contextmanager
def keep_suspended(process):
    process.suspend()
    try:
        yield
    finally:
        process.resume()


def assert_retry_counts_once(stack, member, jpeg, key):
    wait_until(lambda: send_scan(member, jpeg, key).is_success, "the retried scan succeeds")
    assert member.get("/me").json()["planState"]["scans"]["used"] == 1
    assert len(member.get("/scans").json()["results"]) == 1
    assert stack.postgres.run_query("SELECT id FROM plans_reservation") == []


def wait_until_scan_is_pending(stack):
    query = "SELECT id FROM scans_scan WHERE status = 'pending'"
    wait_until(lambda: stack.postgres.run_query(query), "the scan is pending")


def test_worker_killed_during_a_scan(stack, processes, member, jpeg):
    key = uuid4()
    processes.model_worker.suspend()
    with ThreadPoolExecutor() as executor:
        response = executor.submit(send_scan, member, jpeg, key)
        wait_until_scan_is_pending(stack)
        with keep_stopped(processes.model_worker):
            assert response.result().status_code == 503

    assert_retry_counts_once(stack, member, jpeg, key)


def test_redis_restart(stack, member, jpeg):
    key = uuid4()
    with keep_stopped(stack.redis):
        assert send_scan(member, jpeg, key).status_code == 503
        assert member.get("/health/ready").status_code == 503

    assert_retry_counts_once(stack, member, jpeg, key)


def test_redis_restart_during_a_scan(stack, processes, member, jpeg):
    key = uuid4()
    with keep_suspended(processes.model_worker), ThreadPoolExecutor() as executor:
        response = executor.submit(send_scan, member, jpeg, key)
        wait_until_scan_is_pending(stack)
        with keep_stopped(stack.redis):
            assert response.result().status_code == 503

    assert_retry_counts_once(stack, member, jpeg, key)


def test_emergency_is_answered_while_redis_is_down(stack, member):
    with keep_stopped(stack.redis):
        response = send_question(member, create_thread(member), "My son is not breathing")

    assert response.json()["reply"]["replyType"] == "emergency"


def test_postgres_restart(stack, member, jpeg):
    key = uuid4()
    with keep_stopped(stack.postgres):
        assert send_scan(member, jpeg, key).status_code == 503
        assert member.get("/health/live").status_code == 204

    assert_retry_counts_once(stack, member, jpeg, key)


def test_usage_table_locked_by_a_frozen_process(stack, member, jpeg):
    key = uuid4()
    with psycopg.connect(stack.postgres.url) as connection:
        connection.execute("LOCK TABLE plans_usage")
        assert send_scan(member, jpeg, key).status_code == 503

    assert_retry_counts_once(stack, member, jpeg, key)


def test_hanging_smtp_server_delays_only_the_email(stack, member, jpeg):
    email = f"{uuid4()}@mizizi.test"
    stack.mail.is_hanging = True
    assert stack.create_client().post("/auth/code/request", json={"email": email}).is_success
    wait_until(lambda: stack.mail.hung_message_count, "the worker waits for the SMTP server")
    assert send_scan(member, jpeg).is_success

    stack.mail.is_hanging = False

    body = {"email": email, "code": stack.mail.receive_code(email)}
    assert stack.create_client().post("/auth/code/verify", json=body).is_success


@pytest.mark.skipif(not hasattr(resource, "prlimit"), reason="prlimit needs Linux.")
def test_full_media_store(stack, processes, member, jpeg):
    key = uuid4()
    # A file size limit makes writes fail partway, as a full disk does.
    api_pid, unlimited = processes.api.popen.pid, resource.RLIM_INFINITY
    resource.prlimit(api_pid, resource.RLIMIT_FSIZE, (1000, unlimited))
    status_code = send_scan(member, jpeg, key).status_code
    resource.prlimit(api_pid, resource.RLIMIT_FSIZE, (unlimited, unlimited))

    assert status_code == 503
    assert_retry_counts_once(stack, member, jpeg, key)


def test_task_delivered_twice(stack, processes, member, jpeg):
    key = uuid4()
    with Redis.from_url(stack.redis.url) as redis, ThreadPoolExecutor() as executor:
        with keep_stopped(processes.model_worker):
            executor.submit(send_scan, member, jpeg, key)
            wait_until(lambda: redis.llen(SCAN_QUEUE_KEY), "the task is queued")
            redis.lpush(SCAN_QUEUE_KEY, redis.lindex(SCAN_QUEUE_KEY, 0))
        wait_until(lambda: not redis.llen(SCAN_QUEUE_KEY), "the worker has taken both copies")

    assert_retry_counts_once(stack, member, jpeg, key)
