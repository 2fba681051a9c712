"""In-app notifications and their pushes."""
