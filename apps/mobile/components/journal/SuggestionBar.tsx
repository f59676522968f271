export function SuggestionBar() {
  return null;
}
