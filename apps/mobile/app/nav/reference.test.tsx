import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, visit } from '@/test/launch';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('Nav, Shop and Mining work on the sample market', async () => {
  await launchApp();
  await visit('Nav');
  fireEvent.changeText(await screen.findByLabelText('Search the map'), 'tdd orison');
  await press(/Trade terminal/);
  expect(await screen.findByText(/^You can sell \([1-9]/)).toBeOnTheScreen();

  await visit('Shop');
  fireEvent.changeText(await screen.findByLabelText('Search components and ships'), 'quantum');
  expect(await screen.findAllByText(/^Rarity \d+$/)).not.toHaveLength(0);

  await visit('Mining');
  fireEvent.changeText(await screen.findByLabelText('Base resistance'), '40');
  await press('Add gadget');
  await press(/Sabir/);
  expect(await screen.findByLabelText('Final resistance: 20%')).toBeOnTheScreen();
});
