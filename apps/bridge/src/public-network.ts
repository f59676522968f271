import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const POWERSHELL = `${process.env.SystemRoot}\\System32\\WindowsPowerShell\\v1.0\\powershell.exe`;
const LIST_PUBLIC_ADDRESSES =
  "Get-NetConnectionProfile | Where-Object NetworkCategory -eq 'Public' | " +
  'ForEach-Object { (Get-NetIPAddress -InterfaceIndex $_.InterfaceIndex).IPAddress }';
const PATIENCE_MS = 20_000;

async function askWindows(): Promise<string> {
  const args = ['-NoProfile', '-NonInteractive', '-Command', LIST_PUBLIC_ADDRESSES];
  const options = { timeout: PATIENCE_MS, windowsHide: true };
  return (await promisify(execFile)(POWERSHELL, args, options)).stdout;
}

/** Whether Windows has the address's network as Public. False if it will not say. */
export async function isOnPublicNetwork(address: string, ask = askWindows): Promise<boolean> {
  const listed = await ask().catch(() => '');
  return listed.split(/\s+/).includes(address);
}
