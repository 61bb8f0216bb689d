import { createPointBox, fitSize, positionCrop } from './photo-geometry';
import { positionLabels } from './position-labels';

const SIZE = { width: 400, height: 200 };

it('fits a portrait photo by its height', () => {
  expect(fitSize({ width: 960, height: 1280 }, SIZE)).toEqual({ width: 150, height: 200 });
});

it('keeps the box of a corner tap inside the photo', () => {
  expect(createPointBox(400, 0, SIZE)).toEqual({ x: 0.84, y: 0, width: 0.16, height: 0.32 });
});

it('fills the crop window for a box at the edge of the photo', () => {
  const rect = positionCrop(SIZE, { x: 0.9, y: 0, width: 0.1, height: 1 }, 100);
  expect(rect).toEqual({ width: 200, height: 100, left: -100, top: 0 });
});

it('keeps a label inside the photo', () => {
  const [{ labelRect }] = positionLabels(
    [{ text: 'Cucumber', boxRect: { left: 390, top: 0, width: 10, height: 10 } }],
    SIZE,
  );
  expect([labelRect.top, labelRect.left + labelRect.width]).toEqual([0, 400]);
});

it('separates the labels of coinciding boxes', () => {
  const target = { text: 'Tomato', boxRect: { left: 100, top: 50, width: 40, height: 40 } };
  const [first, second] = positionLabels([target, target], SIZE).map(({ labelRect }) => labelRect);
  expect(second.top).toBeGreaterThanOrEqual(first.top + first.height);
});
