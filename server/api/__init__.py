"""What every route shares: JSON naming, errors, paging, rate limits, events and the schema."""
