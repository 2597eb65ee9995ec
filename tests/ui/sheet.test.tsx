import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';

jest.mock('expo-router', () => {
  const { useEffect } = jest.requireActual('react');
  return { useFocusEffect: (effect: () => void) => useEffect(effect, [effect]) };
});
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ top: 0, bottom: 0 }) }));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});
afterEach(() => void jest.restoreAllMocks());

/** Calls the listeners as Android does: newest first, until one handles the press. Returns whether one did. */
function pressHardwareBack() {
  const listeners = jest
    .mocked(BackHandler.addEventListener)
    .mock.calls.map(([, listener]) => listener as () => boolean);
  return listeners.reverse().some((listener) => listener());
}

test("closes only the top sheet on Android's Back", () => {
  const closeLowerSheet = jest.fn();
  const closeUpperSheet = jest.fn();
  render(
    <>
      <Sheet onClose={closeLowerSheet}>{null}</Sheet>
      <Sheet onClose={closeUpperSheet}>{null}</Sheet>
    </>,
  );

  pressHardwareBack();

  expect(closeUpperSheet).toHaveBeenCalledTimes(1);
  expect(closeLowerSheet).not.toHaveBeenCalled();
});

test("leaves Android's Back to the navigator when the sheet can neither close nor collapse", () => {
  render(<Sheet>{null}</Sheet>);

  expect(pressHardwareBack()).toBe(false);
});
