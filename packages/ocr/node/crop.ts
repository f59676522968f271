import sharp from 'sharp';

/** The selected contract's panel in a 1080p screenshot. */
const PANEL = { left: 645, top: 165, width: 1145, height: 660 };

/** A screenshot as a player would cut it out: no list of contracts, tabs or buttons. */
export const cropToContract = (screenshot: Uint8Array): Promise<Buffer> =>
  sharp(screenshot).extract(PANEL).jpeg({ quality: 92 }).toBuffer();
