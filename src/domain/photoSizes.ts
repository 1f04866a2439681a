export interface PixelSize {
  width: number;
  height: number;
}

/** The longest side, in pixels, of each copy that the phone keeps. 2048 leaves the small print of a label legible. */
const MAX_SIDES = { upload: 2048, thumbnail: 480 };

export type LocalVariant = keyof typeof MAX_SIDES;

export const JPEG_QUALITY = 0.85;

/** Keeps the aspect ratio, and never enlarges. */
export function getVariantSize({ width, height }: PixelSize, variant: LocalVariant): PixelSize {
  const scale = Math.min(1, MAX_SIDES[variant] / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
