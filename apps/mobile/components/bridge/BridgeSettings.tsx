export function BridgeSettings() {
  return null;
}
