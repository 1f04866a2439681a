import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoPickerState } from '../../hooks/batches/usePhotoPicker';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { PhotoAccessNotice } from './PhotoAccessNotice';

interface Props {
  picker: PhotoPickerState;
  /** `main` stacks large buttons. `more` sets small ones side by side. */
  layout: 'main' | 'more';
  disabled?: boolean;
}

export function PickerSourceButtons({ picker, layout, disabled = false }: Props): ReactElement {
  const { t } = useTranslation('batches');
  const { isDenied, activeSource, pickPhotos } = picker;
  const isMain = layout === 'main';
  const Container = isMain ? Column : Row;
  const sharedProps = {
    size: isMain ? 'regular' : 'small',
    fill: !isMain,
    disabled: disabled || activeSource !== null,
  } as const;

  return (
    <Column gap="sm">
      {isDenied.library && <PhotoAccessNotice />}
      <Container gap="sm">
        <Button
          {...sharedProps}
          variant={isMain ? 'primary' : 'outline'}
          icon="images-outline"
          label={t(isMain ? 'sources.library' : 'sources.moreFromLibrary')}
          isBusy={activeSource === 'library'}
          onPress={() => pickPhotos('library')}
        />
        {!isDenied.camera && (
          <Button
            {...sharedProps}
            variant="outline"
            icon="camera-outline"
            label={t('sources.camera')}
            isBusy={activeSource === 'camera'}
            onPress={() => pickPhotos('camera')}
          />
        )}
      </Container>
    </Column>
  );
}
