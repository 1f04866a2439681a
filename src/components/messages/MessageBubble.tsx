import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessageText } from '../../hooks/messages/useMessageText';
import { useFormatters } from '../../hooks/useFormatters';
import type { Message } from '../../services/marketplace/types';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';

interface Props {
  message: Message;
  buyerName: string;
}

export function MessageBubble({ message, buyerName }: Props): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { formatPrice, formatRecentTime } = useFormatters();
  const getMessageText = useMessageText();

  if (message.type === 'status') {
    return (
      <AppText variant="caption" color="secondaryText" align="center" style={styles.status}>
        {message.text}
      </AppText>
    );
  }

  const isOwn = message.sender === 'seller';
  const textColor = isOwn ? 'onPrimary' : 'text';
  const captionColor = isOwn ? 'onPrimary' : 'secondaryText';
  const time = formatRecentTime(message.sentAt);

  return (
    <Column
      accessible
      aria-label={[isOwn ? t('thread.you') : buyerName, getMessageText(message), time].join(', ')}
      style={[styles.bubble, styles[message.sender]]}
    >
      {message.type === 'text' ? (
        <AppText selectable color={textColor}>
          {message.text}
        </AppText>
      ) : (
        <>
          <Row gap="xs">
            <Icon name="pricetag-outline" size={14} color={captionColor} />
            <AppText variant="fieldLabel" color={captionColor}>
              {t(`thread.offers.${message.sender}`)}
            </AppText>
          </Row>
          <AppText variant="figure" color={textColor} style={styles.offerPrice}>
            {formatPrice(message.priceCents, message.currency)}
          </AppText>
        </>
      )}
      <AppText variant="caption" color={captionColor} align="right">
        {time}
      </AppText>
    </Column>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  bubble: { maxWidth: '84%', gap: 2, paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radii.md },
  buyer: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.md / 4,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  seller: { alignSelf: 'flex-end', borderBottomRightRadius: radii.md / 4, backgroundColor: colors.primary },
  offerPrice: { paddingRight: spacing.xxl },
  status: { paddingVertical: spacing.xs },
}));
