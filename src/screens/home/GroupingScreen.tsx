export function GroupingScreen(): null {
  return null;
}
