import { act, renderHook } from '@testing-library/react-native';
import { useOutcomes } from '@/lib/journal/outcomes';
import { useAnswers } from './useAnswers';

test.each([
  ['trade', undefined],
  ['contract', undefined],
  ['start', 'HUR-L1 done'],
])('after the log applies a %s, the Undo on offer is %s', async (kind, text) => {
  const { result } = await renderHook(useAnswers);
  await act(async () => result.current.report('HUR-L1 done', jest.fn()));
  await act(async () => useOutcomes.setState({ fresh: { kind } }));
  expect(result.current.answer?.text).toBe(text);
});
