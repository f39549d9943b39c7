"""`flask catalog import`: reads a supplier file, validates it and applies it."""
