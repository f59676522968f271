export function JournalFollower() {
  return null;
}
