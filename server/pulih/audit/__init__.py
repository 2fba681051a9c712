"""The record of every change that an administrator makes."""
