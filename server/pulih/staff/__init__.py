"""Changes that administrators make to staff, their dependants and their access."""
