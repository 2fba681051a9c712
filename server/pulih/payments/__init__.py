"""Payment batches of approved claims, and their exports."""
