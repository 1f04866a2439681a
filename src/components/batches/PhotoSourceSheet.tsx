import type { ReactElement } from 'react';

import { usePhotoPicker, type PhotoPickerOptions } from '../../hooks/batches/usePhotoPicker';
import { Sheet, type SheetState } from '../Sheet';
import { PhotoSourceButtons } from './PhotoSourceButtons';

interface Props extends SheetState, PhotoPickerOptions {
  title: string;
}

/** Offers the library and the camera, and closes when the seller has picked photos. */
export function PhotoSourceSheet({ limit, onPick, ...sheetProps }: Props): ReactElement {
  const picker = usePhotoPicker({
    limit,
    onPick(photos) {
      sheetProps.onClose();
      return onPick(photos);
    },
  });

  return (
    <Sheet {...sheetProps}>
      <PhotoSourceButtons picker={picker} layout="main" />
    </Sheet>
  );
}
