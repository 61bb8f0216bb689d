import { getScrollDistance } from './get-scroll-distance';

const VIEWPORT = { top: 100, bottom: 400 };

it('returns 0 for a visible field', () => {
  expect(getScrollDistance({ top: 150, bottom: 200 }, VIEWPORT)).toBe(0);
});

it('reveals a covered field and the margin below it', () => {
  expect(getScrollDistance({ top: 550, bottom: 600 }, VIEWPORT)).toBe(272);
});

it('stops at the top of a field that is taller than the viewport', () => {
  expect(getScrollDistance({ top: 300, bottom: 900 }, VIEWPORT)).toBe(200);
});
