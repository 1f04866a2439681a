"""Plans, trials, purchases and the quota that they grant."""
