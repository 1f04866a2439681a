import type { BulkEntryStatus } from '../../../store/shop/bulkRunStore';
import type { Tone } from '../../../theme/theme';
import type { IconName } from '../../Icon';

export const STATUS_APPEARANCES: Record<BulkEntryStatus, { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'time-outline', tone: 'primary' },
  applied: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  priceChanged: { icon: 'remove-circle', tone: 'warning' },
  notActive: { icon: 'remove-circle', tone: 'warning' },
};
