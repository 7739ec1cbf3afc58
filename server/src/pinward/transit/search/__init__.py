"""The stop-to-stop journey search."""
