import { fireEvent, render, screen } from '@testing-library/react-native';
import { CrashBoundary } from './CrashBoundary';
import { Text } from './ui/Text';

it('reports a crash, says so, and shows the app again on request', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('Broken');
  const onError = jest.fn();
  function Fragile() {
    if (onError.mock.calls.length === 0) throw fault;
    return <Text>Mended</Text>;
  }

  render(
    <CrashBoundary onError={onError}>
      <Fragile />
    </CrashBoundary>,
  );
  expect(onError.mock.calls).toEqual([[fault]]);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
