import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { recoverPhotoPick } from '../../store/batches/photoPicks';
import { showToast } from '../../store/toastStore';
import { useServices } from '../useServices';

/** At launch, adds the photos of an interrupted pick, and reopens the screen that it started from. */
export function usePhotoPickRecovery(): void {
  const { t } = useTranslation('batches');
  const services = useServices();
  const navigation = useNavigation();
  const { mutate: recoverPick } = useMutation({
    mutationFn: () => recoverPhotoPick(services),
    onSuccess(target) {
      if (target?.itemId) navigation.navigate('ItemEditor', { itemId: target.itemId });
      else if (target) navigation.navigate('PhotoPicker', { batchId: target.batchId });
    },
    onError: () => showToast(t('sources.failed'), 'danger'),
  });

  useEffect(() => recoverPick(), [recoverPick]);
}
