"""The first page: warnings, the set-up checklist, spending and review queues."""
