import asyncio
from dataclasses import replace

from pulih.database import open_session_factory
from pulih.migrator import open_connection
from tests.support.responses import get_error


def terminate_other_connections(database_url):
    with open_connection(database_url) as connection:
        connection.exec_driver_sql(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid() "
            "AND backend_type = 'client backend'"
        )


async def test_health_is_ok_while_database_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_unreachable_database_is_service_unavailable(app, app_context, client, closed_port):
    async with open_session_factory(f"postgresql://127.0.0.1:{closed_port}/pulih") as factory:
        app.state.context = replace(app_context, session_factory=factory)

        response = await client.get("/health")

    assert get_error(response) == (503, "service_unavailable")


async def test_no_request_fails_after_dropped_connections(client, member, database_url):
    async def send_parallel_requests():
        return await asyncio.gather(*(client.get("/me", headers=member.headers) for _ in range(4)))

    await send_parallel_requests()
    terminate_other_connections(database_url)

    responses = await send_parallel_requests()

    assert {response.status_code for response in responses} == {200}


def test_connection_limits_the_wait_for_an_unresponsive_peer(database_url):
    with open_connection(database_url) as connection:
        parameters = connection.connection.driver_connection.info.get_parameters()

    assert (parameters["keepalives_idle"], parameters["tcp_user_timeout"]) == ("10", "30000")
