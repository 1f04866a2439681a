import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import type { Item, Photo } from '../../../services/api/types';
import { appendHashtags } from '../../../services/marketplace/draftText';
import { getShownPhotoSource } from '../../../store/items/itemPhotos';
import { showToast } from '../../../store/toastStore';
import { Button } from '../../Button';
import { Field } from '../../Field';
import { IconBadge } from '../../IconBadge';
import { Row } from '../../Layout';
import { Notice } from '../../Notice';
import { OfflineNotice } from '../../OfflineNotice';
import { OptionRow } from '../../OptionRow';
import { PhotoThumbnail } from '../../PhotoThumbnail';
import { Sheet, type SheetState } from '../../Sheet';
import { Touchable } from '../../Touchable';

const THUMBNAIL_SIZE = 72;

function CopyRow({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation('editor');
  const copy = useAction(async () => {
    await setStringAsync(text);
    showToast(t('export.copied'));
  });
  return (
    <OptionRow label={label} onPress={copy.mutate}>
      <IconBadge icon="copy-outline" />
    </OptionRow>
  );
}

function PhotoExport({ photos }: { photos: Photo[] }): ReactElement {
  const { t } = useTranslation('editor');
  const { photoSharing, openSystemSettings } = useServices().device;
  const isOnline = useIsOnline();
  const share = useAction((services, photo: Photo) => photoSharing.sharePhoto(getShownPhotoSource(services, photo)));
  const save = useAction((services) =>
    photoSharing.savePhotos(photos.map((photo) => getShownPhotoSource(services, photo))),
  );

  return (
    <>
      <Field label={t('photos.title')} hint={t('export.shareHint')}>
        <Row gap="sm" style={styles.grid}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('export.sharePhoto', { number: index + 1 })}
              onPress={() => share.mutate(photo)}
              disabled={!isOnline || share.isPending || save.isPending}
            >
              <PhotoThumbnail photoId={photo.id} isStudioShown={photo.isStudioShown} size={THUMBNAIL_SIZE} />
            </Touchable>
          ))}
        </Row>
      </Field>
      <OfflineNotice />
      {save.data === 'saved' && <Notice tone="success" message={t('export.saved', { count: photos.length })} />}
      {save.data === 'permissionDenied' && (
        <Notice
          tone="warning"
          message={t('export.permissionDenied')}
          actions={[{ label: t('export.openSettings'), onPress: () => void openSystemSettings() }]}
        />
      )}
      <Button
        icon="download-outline"
        label={t('export.savePhotos', { count: photos.length })}
        onPress={save.mutate}
        isBusy={save.isPending}
        disabled={!isOnline || share.isPending}
      />
    </>
  );
}

/** Takes the text and the photos out of the app, for listing by hand on any marketplace. */
export function ExportSheet({ item, ...sheetState }: SheetState & { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Sheet title={t('export.title')} {...sheetState}>
      <CopyRow label={t('export.copyTitle')} text={item.title.trim()} />
      <CopyRow label={t('export.copyDescription')} text={appendHashtags(item.description, item.hashtags)} />
      <PhotoExport photos={item.photos} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ grid: { flexWrap: 'wrap' } });
