"""Configuration and download of the live feeds that an operator adds to a region."""
