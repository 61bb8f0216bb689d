export function CreditsScreen(): null {
  return null;
}
