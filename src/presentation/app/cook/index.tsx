export function CookScreen(): null {
  return null;
}
