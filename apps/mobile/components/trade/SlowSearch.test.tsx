import { act, render, screen } from '@testing-library/react-native';
import { SlowSearch } from './SlowSearch';

let mockFocused = true;
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockFocused }));

test('a search is announced once it has run for half a second in front', () => {
  jest.useFakeTimers();
  const notice = () => screen.queryByText(/Still searching/);
  render(<SlowSearch />);
  act(() => jest.advanceTimersByTime(450));
  expect(notice()).toBeNull();
  act(() => jest.advanceTimersByTime(100));
  expect(notice()).toBeTruthy();

  mockFocused = false;
  screen.rerender(<SlowSearch />);
  expect(notice()).toBeNull();
  screen.unmount();
  jest.useRealTimers();
});
