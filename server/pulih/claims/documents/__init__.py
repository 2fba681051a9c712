"""Receipts and supporting documents: inspection, storage and rendering."""
