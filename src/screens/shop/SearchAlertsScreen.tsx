export function SearchAlertsScreen(): null {
  return null;
}
