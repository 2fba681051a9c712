"""Receipts, invoices and letters of fictional providers, drawn in code."""
