"""Progress reporting for a long import."""

from collections.abc import Callable, Iterator, Sequence
from enum import StrEnum
from typing import TypeVar

# Small enough that building one batch on the event loop takes a few milliseconds.
BATCH_SIZE = 250

ItemT = TypeVar("ItemT")


class ImportStage(StrEnum):
    READING = "Reading"
    VALIDATING = "Validating"
    COMPARING = "Comparing"
    SAVING = "Saving"


# Receives the stage, its completed row count and its total row count if that is known.
ProgressCallback = Callable[[ImportStage, int, int | None], None]


def ignore_progress(stage: ImportStage, completed_count: int, total_count: int | None) -> None:
    """The ProgressCallback of a caller that displays no progress."""


def split_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    return (items[start : start + BATCH_SIZE] for start in range(0, len(items), BATCH_SIZE))


def track_batches(
    items: Sequence[ItemT], stage: ImportStage, on_progress: ProgressCallback
) -> Iterator[Sequence[ItemT]]:
    """Yield `items` in batches, and report progress after each."""
    completed_count = 0
    for batch in split_batches(items):
        yield batch
        completed_count += len(batch)
        on_progress(stage, completed_count, len(items))
