import type { Browser } from '@playwright/test';

const at = (left: number, top: number, size: number, lines: string[]) =>
  `<div style="position:absolute;left:${left}px;top:${top}px;font-size:${size}px;white-space:pre">${lines.join('<br>')}</div>`;

export const HAUL = [
  '◇ Deliver 0/96 SCU of Titanium to Port Tressler above',
  '    microTech.',
  '    ◇ Collect Titanium from Everus Harbor.',
  '◇ Deliver 0/118 SCU of Medical Supplies to Baijini',
  '    Point above ArcCorp.',
  '    ◇ Collect Medical Supplies from Everus Harbor.',
];

/** A 1080p PNG laid out like the game's contract screen. */
export async function drawContract(browser: Browser, objectives = HAUL): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: 1920, height: 1080 } });
  await page.setContent(
    [
      '<body style="background:#1c242b;color:#eef;font-family:Arial,sans-serif;line-height:1.5">',
      at(680, 100, 18, ['OFFERS        ACCEPTED (0/10)        HISTORY']),
      at(190, 340, 16, [
        'JUNIOR RANK - MEDIUM CARGO HAUL',
        '',
        '',
        'ROOKIE RANK - SMALL CARGO HAUL',
      ]),
      at(550, 340, 18, ['68k', '', '', '51k']),
      at(686, 200, 30, ['Junior Rank - Medium Cargo Haul']),
      at(1304, 186, 17, ['Reward', 'Contract Availability']),
      at(1650, 186, 18, ['¤ 68,750', '1h 20m']),
      at(686, 304, 24, ['DETAILS']),
      at(686, 350, 16, [
        'Two pallets are waiting for a careful pilot.',
        'No box is over <span style="color:#6ab4ff">16 SCU</span> in size.',
      ]),
      at(1229, 304, 24, ['PRIMARY OBJECTIVES']),
      at(1229, 350, 18, objectives),
      at(300, 990, 20, ['¤ 1,204,500']),
    ].join(''),
  );
  const picture = await page.screenshot();
  await page.close();
  return picture;
}
