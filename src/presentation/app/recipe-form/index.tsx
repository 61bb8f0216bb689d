export function NewRecipeScreen(): null {
  return null;
}
export function EditRecipeScreen(): null {
  return null;
}
