export function ThreadScreen(): null {
  return null;
}
