"""Templates, translations and static files that every page shares."""
