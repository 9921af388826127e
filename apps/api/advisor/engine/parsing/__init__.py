"""Turns a request into a `Question`: tokens, concepts, intent, danger signs and plants."""
