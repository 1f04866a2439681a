export function BatchReviewScreen(): null {
  return null;
}
