import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SHOP_TOOLS, useToolNavigation } from '../../../hooks/shop/useToolNavigation';
import { useUsage } from '../../../hooks/shop/useUsage';
import { filterEntries, useBulkRunStore } from '../../../store/shop/bulkRunStore';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Icon } from '../../Icon';
import { IconBadge } from '../../IconBadge';
import { Column, Row } from '../../Layout';
import { StatusPill } from '../../StatusPill';
import { Touchable } from '../../Touchable';
import { PillRow } from '../PillRow';

export function ToolListCard({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation('shop');
  const openTool = useToolNavigation();
  const usage = useUsage().data;
  const openCount = useBulkRunStore(
    (state) => filterEntries(state.entriesByShopId[shopId], 'waiting', 'failed').length,
  );

  return (
    <Card>
      {SHOP_TOOLS.map(({ route, icon, usageKey }, index) => {
        const counter = usage?.[usageKey];
        return (
          <Fragment key={route}>
            {index > 0 && <Divider />}
            <Touchable onPress={() => openTool(route)}>
              <Row gap="md">
                <IconBadge icon={icon} size={44} />
                <Column fill gap="xs">
                  <Column>
                    <AppText variant="bodyStrong">{t(`tools.${route}.title`)}</AppText>
                    <AppText variant="small" color="secondaryText">
                      {t(`tools.${route}.description`)}
                    </AppText>
                  </Column>
                  <PillRow>
                    {counter && (
                      <StatusPill
                        tone={counter.count >= counter.limit ? 'warning' : 'primary'}
                        label={t(`usage.${usageKey}`, counter)}
                      />
                    )}
                    {route === 'BulkPrice' && openCount > 0 && (
                      <StatusPill
                        tone="warning"
                        icon="time-outline"
                        label={t('bulk.run.counts.waiting', { total: openCount })}
                      />
                    )}
                  </PillRow>
                </Column>
                <Icon name="chevron-forward" size={18} color="secondaryText" />
              </Row>
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}
