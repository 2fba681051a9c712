"""Development entry point, stand-ins and sample data. The wheel does not contain it."""
