"""The worker's liveness record."""
