import type { ComponentProps, ReactElement } from 'react';

import type { Upload } from '../../domain/uploads';
import { useUploadThumbnail } from '../../hooks/batches/useUploadThumbnail';
import { Thumbnail } from '../Thumbnail';

interface Props extends Omit<ComponentProps<typeof Thumbnail>, 'source'> {
  upload: Upload;
}

/** The thumbnail of a photo that is stored on the phone. */
export function UploadThumbnail({ upload, ...thumbnailProps }: Props): ReactElement {
  return <Thumbnail source={useUploadThumbnail(upload)} {...thumbnailProps} />;
}
