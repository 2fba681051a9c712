"""Users, their member records and their dependants."""
