"""Passwords, sign-in sessions, tokens and account mail."""
