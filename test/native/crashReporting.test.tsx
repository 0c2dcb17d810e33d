import * as Sentry from '@sentry/react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { reportError } from '@/shared/utils/reportError';
import { startCrashReporting } from '@/shell/crashReporting';
import { CrashBoundary } from '@/shell/errorScreens';

const PRIVATE_TEXT = 'secret plans for asha@example.com at https://example.com/join/aB3dE5gH7j';

test('the error screen recovers once the fault is gone', () => {
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  render(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reopen Tagora' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('Sentry stays off without a DSN', () => {
  startCrashReporting(undefined);
  expect(Sentry.getClient()).toBeUndefined();
});

test('an event has the stack, but no message text, address or invite code', async () => {
  startCrashReporting('http://key@127.0.0.1:9/1');
  jest.spyOn(Sentry.getClient().getTransport(), 'send').mockResolvedValue({});
  const sentEvent = new Promise((resolve) => Sentry.getClient().on('beforeSendEvent', resolve));
  Sentry.addBreadcrumb({ message: PRIVATE_TEXT });
  Sentry.setExtra('draft', PRIVATE_TEXT);
  Sentry.setUser({ email: 'asha@example.com' });
  reportError(
    new TypeError(`First line\n    at ${PRIVATE_TEXT}`, { cause: new Error(PRIVATE_TEXT) }),
  );

  const event = await sentEvent;
  expect(event.exception.values[0].type).toBe('TypeError');
  expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
  expect(JSON.stringify(event)).not.toMatch(/secret|asha|aB3dE5gH7j/);
});
