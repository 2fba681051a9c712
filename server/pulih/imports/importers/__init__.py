"""How each kind of file is compared with the database and written to it."""
