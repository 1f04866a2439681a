import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** Fills a screen that has nothing to show. `children` are the buttons for the next step. */
export function EmptyState({ icon, title, message, tone, children }: Props): ReactElement {
  return (
    <Column gap="xl" style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={96} shape="circle" />
      <Column gap="sm" style={styles.texts}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      <Column gap="sm" style={styles.buttons}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32 },
  texts: { alignSelf: 'stretch' },
  buttons: { minWidth: 180, maxWidth: '100%' },
});
