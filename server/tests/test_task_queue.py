import socket
from threading import Event

from dev.broker import build_broker_url
from pulih.task_queue import CeleryTaskQueue, TaskName
from tests.support.polling import wait_until


async def test_unreachable_broker_is_logged_and_not_raised(caplog, closed_port):
    task_queue = CeleryTaskQueue(build_broker_url(f"postgresql://127.0.0.1:{closed_port}/db"))

    task_queue.trigger_task(TaskName.DELIVER_MAIL)

    assert await wait_until(lambda: "Cannot publish task=pulih.deliver_mail" in caplog.text)


async def test_publishing_to_an_unresponsive_redis_times_out(caplog, monkeypatch):
    monkeypatch.setattr("pulih.task_queue.REDIS_TIMEOUT_SECONDS", 0.01)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task_queue = CeleryTaskQueue(f"redis://127.0.0.1:{listener.getsockname()[1]}")

        task_queue.trigger_task(TaskName.DELIVER_PUSHES)

        assert await wait_until(lambda: "Cannot publish task=pulih.deliver_pushes" in caplog.text)


async def test_triggers_are_merged_while_broker_blocks(monkeypatch):
    published_names = []
    broker_unblocked = Event()

    def send_task(celery, name, **options):
        published_names.append(name)
        broker_unblocked.wait()

    monkeypatch.setattr("celery.Celery.send_task", send_task)
    task_queue = CeleryTaskQueue("memory://")
    task_queue.trigger_task(TaskName.DELIVER_PUSHES)
    await wait_until(lambda: published_names)

    for task_name in [TaskName.DELIVER_PUSHES] * 100 + [TaskName.DELIVER_MAIL]:
        task_queue.trigger_task(task_name)

    broker_unblocked.set()
    await wait_until(lambda: TaskName.DELIVER_MAIL in published_names)
    assert published_names.count(TaskName.DELIVER_PUSHES) == 2
