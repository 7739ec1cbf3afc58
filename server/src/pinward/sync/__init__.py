"""Sync of pins and QuickNav slots between devices. docs/sync.md describes the protocol."""
