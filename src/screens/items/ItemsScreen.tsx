export function ItemsScreen(): null {
  return null;
}
