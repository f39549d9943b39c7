import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

function tapControl(name: string, timestamp: number, pageX = 100) {
  const control = screen.getByRole('button', { name });
  fireEvent(control, 'pressIn', { nativeEvent: { pageX, pageY: 50, timestamp } });
  fireEvent.press(control);
}

/** Taps a first control at x = 100 and 1000 ms. Returns the press handler of the second. */
function tapFirstControl(isDoubleTapIgnored: boolean) {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="First" />
      <Touchable aria-label="Second" isDoubleTapIgnored={isDoubleTapIgnored} onPress={onPress} />
    </>,
  );
  tapControl('First', 1000);
  return onPress;
}

test('isDoubleTapIgnored drops a double tap that began on another control', () => {
  const onPress = tapFirstControl(true);

  tapControl('Second', 1200);

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['a later tap at the same point', 1500, 100],
  ['an immediate tap at another point', 1200, 150],
])('isDoubleTapIgnored accepts %s', (_description, timestamp, pageX) => {
  const onPress = tapFirstControl(true);

  tapControl('Second', timestamp, pageX);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a control accepts a double tap by default', () => {
  const onPress = tapFirstControl(false);

  tapControl('Second', 1200);

  expect(onPress).toHaveBeenCalledTimes(1);
});
