"""Request limits that all API processes share through Redis."""
