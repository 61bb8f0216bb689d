export function MealsScreen(): null {
  return null;
}
