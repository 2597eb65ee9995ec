import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';

import { CodeForm } from '@/components/auth/CodeForm';

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <QueryClientProvider client={new QueryClient()}>
      <CodeForm email="driver@example.com" onChangeEmail={jest.fn()} />
    </QueryClientProvider>,
  );
});

afterEach(() => jest.useRealTimers());

test('counts down for 30 seconds', async () => {
  await act(async () => jest.advanceTimersByTime(29_000));

  expect(screen.getByText('Resend in 0:01')).toBeVisible();
});

test('offers a new code after 30 seconds', async () => {
  await act(async () => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});
