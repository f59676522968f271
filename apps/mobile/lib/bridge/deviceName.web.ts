const [system = 'Another'] =
  /iPhone|iPad|Android|Windows|Mac|Linux(?!; Android)/.exec(navigator.userAgent) ?? [];
// Tablets pose as desktops, so that sites send them the wide layout.
const TABLETS: Record<string, string> = { Mac: 'iPad', Linux: 'Android' };

export const deviceName = `${(navigator.maxTouchPoints > 0 && TABLETS[system]) || system} browser`;
