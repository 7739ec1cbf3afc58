"""Walks to, from and between stops, on a copy of Valhalla's pedestrian graph.

Valhalla decides where a pedestrian may go and how long it takes. It needs several milliseconds for
each walk, whereas one search of the copy finds the walks to all nearby stops.
"""
