export function ShopScreen(): null {
  return null;
}
