"""Read-only claim pages without medical details."""
