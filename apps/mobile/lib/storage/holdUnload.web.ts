/** Has the browser ask before a reload or a closed tab. Returns its own undo. */
export function holdUnload(): () => void {
  const askFirst = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', askFirst);
  return () => window.removeEventListener('beforeunload', askFirst);
}
