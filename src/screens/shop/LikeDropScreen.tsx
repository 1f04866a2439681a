export function LikeDropScreen(): null {
  return null;
}
