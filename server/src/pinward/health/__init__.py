"""The state of the server and its data."""
