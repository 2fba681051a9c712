"""Alembic migrations. They only upgrade: to go back, restore a backup."""
