"""Pages that list and edit treatment centres."""
