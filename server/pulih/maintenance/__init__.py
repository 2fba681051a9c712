"""The scheduled cleanup and the integrity check."""
