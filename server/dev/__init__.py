"""Development tooling. Nothing in the pinward package imports it."""
