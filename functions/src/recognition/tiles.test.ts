import { getBoundingBox } from './box-geometry';
import { isTruncatedByTile, listTiles, WHOLE_PHOTO } from './tiles';

describe('listTiles', () => {
  it('returns the whole photo at scale 1', () => {
    expect(listTiles({ width: 960, height: 1280 }, 1, 0.3)).toEqual([WHOLE_PHOTO]);
  });

  it.each([
    [960, 1280],
    [1280, 40],
  ])('reaches every edge of a %d x %d photo', (width, height) => {
    const bounds = getBoundingBox(listTiles({ width, height }, 0.3, 0.3));
    expect(bounds).toEqual({ x: 0, y: 0, width: expect.closeTo(1), height: expect.closeTo(1) });
  });
});

describe('isTruncatedByTile', () => {
  const leftTile = { x: 0, y: 0, width: 0.5, height: 1 };

  it('is true at an inner edge', () => {
    expect(isTruncatedByTile({ x: 0.8, y: 0.4, width: 0.2, height: 0.2 }, leftTile)).toBe(true);
  });

  it('is false at an edge of the photo', () => {
    expect(isTruncatedByTile({ x: 0, y: 0.4, width: 0.2, height: 0.2 }, leftTile)).toBe(false);
  });
});
