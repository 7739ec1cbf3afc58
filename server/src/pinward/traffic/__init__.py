"""Live traffic: feeds are matched to road edges and applied to drive routes."""
