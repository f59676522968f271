import { fixedReader } from '@companion/ocr/fixed-reader';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { listContracts } from '@/lib/hauling/contracts';
import { endLoggedHaul, noteLoggedHaul } from '@/lib/scan/loggedHauls';
import { readPictures } from '@/lib/scan/readPictures';
import { launchApp, visit, write } from '@/test/launch';

const mockSent = [];
const mockCache = new Set();
let mockResizedTo;

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: (text) => mockSent.push(JSON.parse(text)) }));
    return <View testID="page" {...props} />;
  }
  return { WebView };
});
jest.mock('@/lib/scan/readerAsset', () => ({
  readerAsset: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/reader.html' }) }),
}));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize({ width }) {
        mockResizedTo = width;
        return this;
      },
      release() {},
      renderAsync: async () => ({
        width: 8000,
        release() {},
        saveAsync: async () => mockCache.add('ImageManipulator') && { base64: 'AAAA' },
      }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function (_cache, name) {
    return { exists: mockCache.has(name), list: () => [{ delete: () => mockCache.delete(name) }] };
  },
}));

const TEXT = [
  'PRIMARY OBJECTIVES',
  'Deliver 0/14 SCU of Tin to Levski.',
  'Collect Tin from Orison.',
];
const LINES = TEXT.map((text, row) => ({
  text,
  box: { left: 1200, right: 1460, top: 300 + 35 * row, bottom: 320 + 35 * row },
  rereadings: [],
  digitCertainty: 1,
  atEdge: false,
}));

const page = () => screen.findByTestId('page', { includeHiddenElements: true });
const fromPage = async (reply) => {
  const { onMessage } = (await page()).props;
  await act(async () => onMessage({ nativeEvent: { data: JSON.stringify(reply) } }));
};

function offerPicture(width = 1920, height = 1080) {
  launchImageLibraryAsync.mockImplementationOnce(async () => {
    mockCache.add('ImagePicker');
    return { assets: [{ uri: 'file:///cache/ImagePicker/a.png', width, height }] };
  });
}

async function pick(...size) {
  offerPicture(...size);
  await act(async () => fireEvent.press(await screen.findByText('Choose a screenshot')));
}

beforeEach(async () => {
  mockSent.length = 0;
  mockResizedTo = undefined;
  await launchApp();
  await visit('HaulingScan');
});

test('a picture waits for the WebView, is read, and is deleted after its review', async () => {
  await pick();
  expect(mockSent).toEqual([]);
  await fromPage({ kind: 'ready' });
  expect(mockSent).toEqual([{ id: 1, picture: 'data:image/jpeg;base64,AAAA', thorough: false }]);
  expect(mockResizedTo).toBeUndefined();
  await fromPage({ kind: 'progress', id: 1, share: 0.4 });
  expect(screen.getByText('40%')).toBeOnTheScreen();

  await fromPage({ kind: 'read', id: 1, lines: LINES });
  fireEvent.press(await screen.findByText('14 SCU Tin'));
  expect(await screen.findAllByDisplayValue('14')).toHaveLength(2);
  expect(mockCache.size).toBe(2);
  screen.unmount();
  expect(mockCache.size).toBe(0);
});

test('cancelling, a huge picture and a dead WebView keep no picture and allow another try', async () => {
  await fromPage({ kind: 'ready' });
  await pick(8000, 6000);
  expect(mockResizedTo).toBe(4082);
  await act(async () => fireEvent.press(screen.getByText('Cancel')));
  expect(mockSent.at(-1)).toEqual({ id: 1, cancel: true });
  await fromPage({ kind: 'read', id: 1, lines: LINES });
  expect(mockCache.size).toBe(0);

  await pick(20_000, 20_000);
  expect(await screen.findByText(/too large: 20000 × 20000/)).toBeOnTheScreen();

  await pick();
  await act((await page()).props.onRenderProcessGone);
  expect(await screen.findByText(/ran out of memory/)).toBeOnTheScreen();
  expect(mockCache.size).toBe(0);

  await pick();
  await fromPage({ kind: 'ready' });
  await fromPage({ kind: 'read', id: mockSent.at(-1).id, lines: LINES });
  expect(await screen.findByText('Orison → Levski')).toBeOnTheScreen();
});

test('a denied camera offers the picker and manual entry', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  fireEvent.press(await screen.findByText('Use the camera'));
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByText('Choose a screenshot')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Enter by hand'));
  expect(await screen.findByLabelText('Payout')).toHaveDisplayValue('');
});

test('any reader can stand behind a scan', async () => {
  const onScan = jest.fn();
  await readPictures([{ from: 'photo', picture: { uri: 'a.png', width: 1920, height: 1080 } }], {
    reader: fixedReader(TEXT.join('\n')),
    signal: new AbortController().signal,
    saved: [],
    onProgress() {},
    onScan,
  });
  expect(onScan.mock.calls[0][0]).toMatchObject({
    source: { from: 'photo' },
    draft: { loads: [{ scu: { value: 14 } }] },
  });
});

const accepted = (key, commodity, amount = null) => ({
  state: 'accepted',
  key,
  title: 'Rookie Rank - Small Cargo Haul',
  haul: { pickups: 1, deliveries: [{ commodity, amount, destination: 'Levski', unit: 'scu' }] },
});
const log = (...contract) => act(() => write((sql) => noteLoggedHaul(sql, accepted(...contract))));

async function pressWhenReady(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('a scan completes its draft from the log, and only Confirm makes a contract', async () => {
  await log('a', 'Tin', 15);
  await log('b', 'Iron');
  await log('c', 'Gold');
  await fromPage({ kind: 'ready' });
  await pick();
  await fromPage({ kind: 'read', id: 1, lines: LINES });
  expect(await screen.findByText('15 SCU Tin')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Boxes')).toBeNull();
  expect(await write(listContracts)).toEqual([]);

  await act(async () => fireEvent.changeText(screen.getByLabelText('Payout'), '50250'));
  await pressWhenReady('Confirm');
  expect(await write(listContracts)).toMatchObject([
    { mission: 'a', payout: 50_250, source: 'photo', stops: [{ boxes: 15 }, { boxes: 15 }] },
  ]);

  await visit('Hauling');
  fireEvent.press(await screen.findByText('Review 2 drafts'));
  await pressWhenReady('Discard');
  expect(await screen.findByText('Gold')).toBeOnTheScreen();

  // The game announces its open contracts again at every login.
  await log('a', 'Tin', 15);
  await log('b', 'Iron');
  await visit('Hauling');
  expect(await screen.findByText('Review 1 draft')).toBeOnTheScreen();
  await act(() => write((sql) => endLoggedHaul(sql, 'c')));
  await waitFor(() => expect(screen.queryByText(/^Review /)).toBeNull());
});
