"""Drive, walk and transit directions."""
