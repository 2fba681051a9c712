"""The public page that a member card's QR code opens."""
