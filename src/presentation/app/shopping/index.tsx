export function ShoppingScreen(): null {
  return null;
}
