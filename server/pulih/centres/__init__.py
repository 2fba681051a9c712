"""The directory of treatment centres and its search."""
