/** The live connection's state, at the foot of the sidebar. */
export function BridgeBadge(_props: { folded: boolean }) {
  return null;
}
