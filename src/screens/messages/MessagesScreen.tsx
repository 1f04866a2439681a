export function MessagesScreen(): null {
  return null;
}
