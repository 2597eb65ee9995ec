import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  announce.mockClear();
});

test("has VoiceOver speak a field's error", () => {
  render(<TextField label="Name" error="That name is taken" />);

  expect(announce.mock.calls).toEqual([['That name is taken']]);
});

test('has VoiceOver speak a caution once, although its age changes', () => {
  render(<Banner icon="alert" message="Offline for 1 min" />);

  screen.rerender(<Banner icon="alert" message="Offline for 2 min" />);

  expect(announce.mock.calls).toEqual([['Offline for 1 min']]);
});
