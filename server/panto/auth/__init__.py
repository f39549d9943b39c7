"""Accounts, sign-in and bearer tokens."""
