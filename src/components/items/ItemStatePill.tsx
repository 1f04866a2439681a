import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemState } from '../../store/items/itemState';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../Icon';
import { StatusPill } from '../StatusPill';

const APPEARANCES: Record<ItemState, { tone: Tone; icon: IconName }> = {
  draftLocal: { tone: 'primary', icon: 'images-outline' },
  generating: { tone: 'primary', icon: 'sparkles-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  refusedEdits: { tone: 'warning', icon: 'create-outline' },
  noGarment: { tone: 'warning', icon: 'help-circle-outline' },
  missingTitle: { tone: 'warning', icon: 'create-outline' },
  invalidTitle: { tone: 'warning', icon: 'create-outline' },
  otherCurrency: { tone: 'warning', icon: 'pricetag-outline' },
  missingPrice: { tone: 'warning', icon: 'pricetag-outline' },
  preparingPhotos: { tone: 'primary', icon: 'hourglass-outline' },
  ready: { tone: 'primary', icon: 'checkmark' },
  pushFailed: { tone: 'danger', icon: 'alert-circle-outline' },
  pushing: { tone: 'primary', icon: 'cloud-upload-outline' },
  pushInterrupted: { tone: 'warning', icon: 'pause-circle-outline' },
  pushingElsewhere: { tone: 'primary', icon: 'desktop-outline' },
  pushUnconfirmed: { tone: 'warning', icon: 'help-circle-outline' },
  pushed: { tone: 'success', icon: 'checkmark-circle' },
};

export function ItemStatePill({ state }: { state: ItemState }): ReactElement {
  const { t } = useTranslation('items');
  return <StatusPill label={t(`states.${state}`)} {...APPEARANCES[state]} />;
}
