import { cropToContract } from '@companion/ocr/node/crop';
import { readPictureFile } from '@companion/ocr/node/read-file';
import { draftContract, gazetteerOf } from '@companion/rules/contract-text';
import { lackingRecordings, recording } from '@companion/testing/needs';
import { describe, expect, it } from 'vitest';
import { captureText, sampleFile, samples, scoreOf } from '../bench/hauling/scan-score';
import { loadMarket } from './market';
import { replay } from './scan';

const scan = (...files) => replay(['--market', recording('market'), ...files]);
const shot = (id) => recording('contracts', 'images', `shot-${id}.jpg`);

describe.skipIf(lackingRecordings())('on real contracts', { timeout: 300_000 }, () => {
  it('prints the stops of a screenshot, and doubts one that is cut off', async () => {
    const [whole, cutOff] = await scan(shot('21'), shot('17'));
    const stop = (kind, location, boxes) => ({ kind, location, commodity: 'Aluminum', boxes });
    expect(whole).toEqual({
      title: 'Junior Hauler Needed for Small Shipment',
      payout: 172_250,
      stops: [
        stop('pickup', 'The Golden Riviera', 4),
        stop('pickup', 'Fallow Field', 4),
        stop('drop', 'Starlight Service Station', 8),
      ],
      doubts: [],
    });
    expect(cutOff.doubts[0]).toMatch(/cut off/);
  });

  it('reads a screenshot that is cropped to its contract, with no doubt', async () => {
    const { locations, prices } = await loadMarket(recording('market'));
    const sample = samples().find(({ id }) => id === 'shot-30');
    const text = await readPictureFile(await cropToContract(sampleFile(sample.files.image)));
    const draft = draftContract(text, gazetteerOf(locations, prices.commodities));
    expect(scoreOf(draft, sample)).toMatchObject({ right: true, highlighted: false });
  });

  it('gets each text capture right or highlights it', async () => {
    const { locations, prices } = await loadMarket(recording('market'));
    const names = gazetteerOf(locations, prices.commodities);
    const scores = samples()
      .filter(({ files }) => !files.image)
      .map((sample) => scoreOf(draftContract(captureText(sample), names), sample));
    expect(scores.filter(({ right }) => right).length).toBeGreaterThanOrEqual(10);
    expect(scores.filter((score) => score.silentlyWrong || score.wrongNumberUnmarked)).toEqual([]);
  });

  it('names the file that it cannot read', async () => {
    await expect(scan('missing.png')).rejects.toThrow('missing.png: No such file.');
    await expect(scan(recording('contracts', 'SOURCES.md'))).rejects.toThrow(/not a picture/);
  });
});
