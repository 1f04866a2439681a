"""Fits the parameters of ai.grouping."""
