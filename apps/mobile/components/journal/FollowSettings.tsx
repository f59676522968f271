export function FollowSettings() {
  return null;
}
