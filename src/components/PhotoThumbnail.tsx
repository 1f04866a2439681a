import type { ComponentProps, ReactElement } from 'react';

import { usePhotoSource } from '../hooks/usePhotoSource';
import { Thumbnail } from './Thumbnail';

interface Props extends Omit<ComponentProps<typeof Thumbnail>, 'source'> {
  photoId: string | undefined;
  isStudioShown?: boolean;
}

/** The thumbnail of an uploaded photo. */
export function PhotoThumbnail({ photoId, isStudioShown = false, ...thumbnailProps }: Props): ReactElement {
  const source = usePhotoSource(photoId, isStudioShown ? 'studioThumbnail' : 'thumbnail');
  return <Thumbnail source={source} {...thumbnailProps} />;
}
