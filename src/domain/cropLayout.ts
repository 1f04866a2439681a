import type { PixelSize } from './photoSizes';

interface Rectangle extends PixelSize {
  left: number;
  top: number;
}

/** The share of the frame that the region fills. The rest shows the label around the text. */
const REGION_FILL_RATIO = 0.85;

/** Centres the point at `centreRatio` of the photo along one axis, as far as the photo still covers the frame. */
function getOffset(centreRatio: number, photoLength: number, frameLength: number): number {
  return Math.min(0, Math.max(frameLength - photoLength, frameLength / 2 - centreRatio * photoLength));
}

/** Returns the position and size of `photo` that covers `frame` around `region`, given in fractions of the photo. */
export function getCropLayout(photo: PixelSize, region: Rectangle, frame: PixelSize): Rectangle {
  const widthScale = frame.width / photo.width;
  const heightScale = frame.height / photo.height;
  const regionScale = REGION_FILL_RATIO * Math.min(widthScale / region.width, heightScale / region.height);
  const scale = Math.max(regionScale, widthScale, heightScale);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    width,
    height,
    left: getOffset(region.left + region.width / 2, width, frame.width),
    top: getOffset(region.top + region.height / 2, height, frame.height),
  };
}
