import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { pressControl, renderApp } from './render-app';

jest.mock('expo-camera', () => ({}));
jest.mock('expo-linking', () => ({ createURL: () => 'rummage://' }));

jest.useFakeTimers();

function hasAccessibleAncestor(element) {
  const { parent } = element;
  if (!parent) return false;
  return (typeof parent.type === 'string' && parent.props.accessible) || hasAccessibleAncestor(parent);
}

async function openShoppingItem() {
  await renderApp({ path: 'shopping' });
  await pressControl(/^Edit Avocado/);
}

it('exposes Undo to screen readers as its own control', async () => {
  await openShoppingItem();
  await pressControl('Delete');
  expect(hasAccessibleAncestor(await screen.findByLabelText('Undo'))).toBe(false);
});

it('hides a toast after its duration', async () => {
  await openShoppingItem();
  await pressControl('Delete');
  await screen.findByLabelText('Undo');
  await act(() => jest.advanceTimersByTimeAsync(8_000));
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

if (Platform.OS === 'ios') {
  it('shows a dialog above a sheet without a second Modal', async () => {
    await openShoppingItem();
    await fireEventAsync.changeText(screen.getByLabelText('Name'), 'lime');
    // Not awaited, because the handler resolves only when the dialog closes.
    fireEvent.press(screen.getByLabelText('Close'));
    await screen.findByLabelText('Discard');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('selects a date when the calendar opens', async () => {
    await renderApp({ path: 'kitchen/add' });
    await pressControl(/^Best before/);
    expect(await screen.findByLabelText('No date')).toBeOnTheScreen();
  });

  it('announces a field error', async () => {
    await renderApp({ path: 'kitchen/add' });
    await pressControl('Add to kitchen');
    const error = await screen.findByRole('alert');
    expect(error).toHaveTextContent(AccessibilityInfo.announceForAccessibility.mock.lastCall[0], {
      exact: false,
    });
  });
}

if (Platform.OS === 'android') {
  it('shows the date that was chosen in the system dialog', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
      onValueChange({}, new Date(2031, 6, 19)),
    );
    await renderApp({ path: 'kitchen/add' });
    await pressControl(/^Best before/);
    expect(await screen.findByText(/19.*2031/)).toBeOnTheScreen();
  });
}
