"""The Pinward server."""
