import type { PixelSize } from './photoSizes';

interface Rectangle extends PixelSize {
  left: number;
  top: number;
}

/** The share of the frame that the region fills. The rest shows the label around the text. */
const REGION_FILL_RATIO = 0.85;

/** Returns the position and size of `photo` that centres `region`, given in fractions of the photo, in `frame`. */
export function getCropLayout(photo: PixelSize, region: Rectangle, frame: PixelSize): Rectangle {
  const scale =
    REGION_FILL_RATIO *
    Math.min(frame.width / (region.width * photo.width), frame.height / (region.height * photo.height));
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    width,
    height,
    left: frame.width / 2 - (region.left + region.width / 2) * width,
    top: frame.height / 2 - (region.top + region.height / 2) * height,
  };
}
