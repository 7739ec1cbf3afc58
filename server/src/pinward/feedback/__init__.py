"""Feedback and crash reports, stored in an outbox and mailed to the operator."""
