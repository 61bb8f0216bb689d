import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Modal, Platform } from 'react-native';
import { DEMO_RECIPES } from '../../dev/demo-kitchen/demo-recipes';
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

it('ignores a late layout event of a row that a search has removed', async () => {
  await renderApp({ path: 'kitchen' });
  const searchField = await screen.findByLabelText('Search your kitchen');
  const cell = screen.root.find((node) => node.type === 'View' && node.props.index === 8);
  const handleLayout = cell.props.onLayout;
  await fireEventAsync.changeText(searchField, 'spinach');
  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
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
  describe('after a timer starts on Android 14', () => {
    beforeEach(async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
      await renderApp({ path: `recipes/${DEMO_RECIPES.curry.id}/cook` });
      await pressControl(/^Start 5:00 timer/);
    });

    it('opens the setting for exact alarms', async () => {
      await pressControl('Allow');
      expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    });

    it('asks for exact alarms only once', async () => {
      await pressControl('Allow');
      expect(screen.queryByLabelText('Allow')).toBeNull();
    });
  });

  it('shows the date that was chosen in the system dialog', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
      onValueChange({}, new Date(2031, 6, 19)),
    );
    await renderApp({ path: 'kitchen/add' });
    await pressControl(/^Best before/);
    expect(await screen.findByText(/19.*2031/)).toBeOnTheScreen();
  });
}
