"""Pages that create, export, pay and discard payment batches."""
