import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { Platform, ScrollView, Share, View } from 'react-native';
import { App } from '@/shell/App';
import { createDevServices } from '../../dev/app/createDevServices';
import { TEST_ENVIRONMENT } from '../../dev/environments';
import { readLatestCode } from '../support/inbox';

const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const setConnected = (isConnected) =>
  act(async () => addNetworkStateListener.mock.lastCall[0]({ isConnected }));

/** Legend List draws rows only after a layout event, which Jest's renderer never sends. */
function findInList(text) {
  return waitFor(() => {
    for (const list of screen
      .UNSAFE_getAllByType(ScrollView)
      .filter(({ props }) => props.onLayout)) {
      list.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } });
    }
    return screen.getByText(text);
  });
}

beforeAll(() => View.prototype.measure.mockImplementation((report) => report(0, 0, 390, 72, 0, 0)));

async function signUp(email) {
  await pressButton('Continue with email');
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await fillField('6-digit code', await readLatestCode(email));
  await pressButton('Sign in');
  await fillField('Name', 'Asha Rao');
  await fillField('Interests', 'design');
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Continue');
}

test('a new user signs up, creates a group, sends offline, reads Relevant and shares an invite', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  render(<App services={createDevServices('127.0.0.1', TEST_ENVIRONMENT.ports)} />);
  await signUp(`${Platform.OS}-${Date.now()}@example.com`);

  await pressButton('Create group');
  await fillField('Group name', 'Design Guild');
  await pressButton('Create group');
  await screen.findByText('No messages yet');

  await fillField('Message', 'Hello #Design');
  await setConnected(false);
  await pressButton('Send');
  expect(await findInList('Queued')).toBeOnTheScreen();

  await setConnected(true);
  fireEvent.press(screen.getByRole('tab', { name: 'Relevant' }));
  expect(await findInList('general · Show in context')).toBeOnTheScreen();
  expect(screen.getAllByText('Hello #Design')).toHaveLength(1);

  await pressButton('Group settings');
  await pressButton(/Invite links/);
  await pressButton('Make the first link');
  await pressButton('Create link');
  fireEvent.press(await findInList('Share'));
  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Join Design Guild on Tagora: .+\/join\/\w{10}$/),
  });
});
