"""What reviewers see: the queue, possible duplicates and resubmission changes."""
