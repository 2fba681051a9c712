"""Yearly limits and their balances."""
