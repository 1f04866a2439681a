"""Model-written labels of real kinds of garments, composed apart from the synthetic generator and the parser."""
