"""Live updates: refetch hints from PostgreSQL to WebSocket clients."""
