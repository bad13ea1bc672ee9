import fc from 'fast-check';

import { calculateCoverCrop, getLockScreenSize, toPixelSize } from './geometry';

const TARGET = { width: 1000, height: 2000 };

describe('getLockScreenSize', () => {
  it('turns a phone in landscape to portrait', () => {
    expect(getLockScreenSize({ width: 844, height: 390, scale: 3 })).toEqual({ width: 390, height: 844, scale: 3 });
  });

  it('keeps a tablet in landscape', () => {
    expect(getLockScreenSize({ width: 1180, height: 820, scale: 2 })).toEqual({ width: 1180, height: 820, scale: 2 });
  });
});

describe('toPixelSize', () => {
  it('recovers whole pixels from a fractional Android density', () => {
    expect(toPixelSize({ width: 411.4286, height: 914.2857, scale: 2.625 })).toEqual({ width: 1080, height: 2400 });
  });
});

describe('calculateCoverCrop', () => {
  it('trims both sides of a wide photo', () => {
    const expected = { originX: 1250, originY: 0, width: 1500, height: 3000 };

    expect(calculateCoverCrop({ width: 4000, height: 3000 }, TARGET)).toEqual(expected);
  });

  it('trims the top and bottom of a tall photo', () => {
    const expected = { originX: 0, originY: 1000, width: 500, height: 1000 };

    expect(calculateCoverCrop({ width: 500, height: 3000 }, TARGET)).toEqual(expected);
  });

  it('returns a non-empty rectangle inside any photo', () => {
    const side = fc.integer({ min: 1, max: 16_000 });
    const size = fc.record({ width: side, height: side });

    fc.assert(
      fc.property(size, size, (photo, target) => {
        const { originX, originY, width, height } = calculateCoverCrop(photo, target);

        expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
        expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
        expect(originX + width).toBeLessThanOrEqual(photo.width);
        expect(originY + height).toBeLessThanOrEqual(photo.height);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
