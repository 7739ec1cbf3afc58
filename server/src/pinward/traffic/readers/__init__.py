"""One reader per traffic feed format. Each turns bytes into a FeedReading."""
