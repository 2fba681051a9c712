from pulih.updates.hints import RefetchMessage, Topic
from pulih.updates.hub import MAX_QUEUED_MESSAGE_COUNT, REFETCH_ALL_MESSAGE, Subscription


def test_full_queue_collapses_into_one_refetch_of_everything():
    subscription = Subscription()

    for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
        subscription.enqueue_message(RefetchMessage(topics=[Topic.CLAIMS]))

    assert subscription.messages.get_nowait() == REFETCH_ALL_MESSAGE
    assert subscription.messages.empty()
