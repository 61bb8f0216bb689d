import { act, renderHook } from '@testing-library/react-native';
import { buildRows } from '@domain/household/__fixtures__/row-builders';
import { addLine } from '@domain/shopping/__fixtures__/shopping-actions';
import { useShoppingGroups } from './use-shopping-groups';

const [apple, lemon] = addLine(addLine(buildRows(), 'apple'), 'lemon').shopping;

function renderWithCheckedApple() {
  const { result, rerender } = renderHook(useShoppingGroups, { initialProps: [apple, lemon] });
  act(() => result.current.deferRegrouping(apple));
  rerender([{ ...apple, checked: true }, lemon]);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useShoppingGroups', () => {
  it('keeps a checked row in its aisle during the delay', () => {
    expect(renderWithCheckedApple().current.checkedGroupIds.size).toBe(0);
  });

  it('moves a checked row to the checked group after the delay', () => {
    const result = renderWithCheckedApple();
    act(() => jest.advanceTimersByTime(2_000));
    expect([...result.current.checkedGroupIds]).toEqual([apple.id]);
  });

  it('restarts the delay on each toggle', () => {
    const result = renderWithCheckedApple();
    act(() => jest.advanceTimersByTime(1_000));
    act(() => result.current.deferRegrouping(lemon));
    act(() => jest.advanceTimersByTime(1_000));
    expect(result.current.checkedGroupIds.size).toBe(0);
  });
});
