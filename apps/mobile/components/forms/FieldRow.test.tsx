import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FieldRow } from './FieldRow';

test('a field that is left out takes no room', () => {
  render(
    <FieldRow>
      <Text>Amount</Text>
      {false}
      <Text>Cost</Text>
    </FieldRow>,
  );
  expect(screen.toJSON().children).toHaveLength(2);
});
