import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMessageText } from '../../hooks/messages/useMessageText';
import { useFormatters } from '../../hooks/useFormatters';
import type { ThreadSummary } from '../../services/marketplace/types';
import { getReplyDraft, getReplyDraftKey, useReplyDraftStore } from '../../store/messages/replyDraftStore';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ListingThumbnail } from '../shop/ListingThumbnail';
import { ListingStatusPill } from './ListingStatusPill';

interface Props {
  shopId: string;
  thread: ThreadSummary;
}

export function ThreadCard({ shopId, thread }: Props): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatters();
  const getMessageText = useMessageText();
  const { id, buyerName, isUnread, updatedAt, listing, lastMessage } = thread;
  const text = lastMessage ? getMessageText(lastMessage) : '';
  const isOwnMessage = lastMessage?.type !== 'status' && lastMessage?.sender === 'seller';
  const lastText = isOwnMessage ? t('inbox.ownMessage', { text }) : text;
  const unsentText = useReplyDraftStore((state) => getReplyDraft(getReplyDraftKey(shopId, id), state).text.trim());

  return (
    <Card onPress={() => navigation.navigate('Thread', { threadId: id })} style={styles.card}>
      <ListingThumbnail photoUrl={listing?.photoUrl} size={68} />
      <Column fill style={styles.texts}>
        <Row gap="sm">
          <AppText variant={isUnread ? 'section' : 'bodyStrong'} numberOfLines={1} style={styles.fill}>
            {buyerName}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'primary' : 'secondaryText'}>
            {formatRecentTime(updatedAt)}
          </AppText>
        </Row>
        <Row gap="sm">
          <AppText
            variant={isUnread ? 'smallStrong' : 'small'}
            color={isUnread ? 'text' : 'secondaryText'}
            numberOfLines={1}
            style={styles.fill}
          >
            {unsentText !== '' && <AppText variant="smallStrong" color="warning">{`${t('inbox.unsent')} `}</AppText>}
            {unsentText || lastText}
          </AppText>
          {isUnread && <View role="img" aria-label={t('inbox.unread')} style={styles.unreadDot} />}
        </Row>
        <Row gap="sm">
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.fill}>
            {listing?.title ?? t('listing.deleted')}
          </AppText>
          <ListingStatusPill listing={listing} />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: 14, marginBottom: spacing.sm },
  texts: { gap: 3 },
  fill: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.primary },
}));
