export function BulkPriceScreen(): null {
  return null;
}
