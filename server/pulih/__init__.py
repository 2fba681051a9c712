"""Pulih: staff medical claims server."""
