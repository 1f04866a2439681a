import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Layout';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
}

/** A card's heading. `children` appear at the right. */
export function SectionTitle({ icon, title, children }: Props): ReactElement {
  return (
    <Row gap="sm">
      <IconBadge icon={icon} size={28} />
      <Column fill>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
