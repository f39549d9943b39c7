"""Suppliers, frames, their files and the sync protocol."""
