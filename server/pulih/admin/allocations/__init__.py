"""Pages for yearly limits and for starting a year."""
