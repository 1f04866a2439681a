import { getCropLayout } from '../../src/domain/cropLayout';

const PHOTO = { width: 1000, height: 2000 };
const FRAME = { width: 100, height: 40 };

test('centres the region in the frame', () => {
  const layout = getCropLayout(PHOTO, { left: 0.5, top: 0.1, width: 0.4, height: 0.02 }, FRAME);

  expect([layout.left + 0.7 * layout.width, layout.top + 0.11 * layout.height]).toEqual([
    expect.closeTo(50),
    expect.closeTo(20),
  ]);
});

test('fits a tall region to the height of the frame without distorting the photo', () => {
  const layout = getCropLayout(PHOTO, { left: 0, top: 0, width: 0.05, height: 0.125 }, FRAME);

  expect(layout).toMatchObject({ width: expect.closeTo(136), height: expect.closeTo(272) });
});

test('keeps the frame covered for a region in a corner of the photo', () => {
  const layout = getCropLayout(PHOTO, { left: 0.9, top: 0, width: 0.1, height: 0.1 }, FRAME);

  expect([layout.left + layout.width, layout.top]).toEqual([expect.closeTo(FRAME.width), 0]);
});
