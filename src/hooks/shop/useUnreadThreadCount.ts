export function useUnreadThreadCount(): number {
  return 0;
}
