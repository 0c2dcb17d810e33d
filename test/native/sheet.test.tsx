import { act, renderAsync, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { ConfirmationHost, Sheet } from '@/shared/ui';

const onClose = jest.fn();
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const pressBackButton = () => act(() => addBackListener.mock.lastCall[1]());

function EditSheet({ hasEdits }) {
  return (
    <>
      <Sheet title="Edit" hasEdits={hasEdits} onClose={onClose} />
      <ConfirmationHost />
    </>
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderAsync(<EditSheet hasEdits={false} />);
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet without edits', () => {
    pressBackButton();
    expect(onClose).toHaveBeenCalled();
  });

  test('the back button asks once the sheet has edits', async () => {
    await screen.rerenderAsync(<EditSheet hasEdits />);
    pressBackButton();
    expect(screen.getByText('Discard your changes?', { includeHiddenElements: true })).toBeTruthy();
    expect(onClose).not.toHaveBeenCalled();
  });
} else {
  test('a sheet does not listen for a back button', () => {
    expect(addBackListener).not.toHaveBeenCalled();
  });
}
