"""Pages that list, edit and invite staff."""
