import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ItemView } from '../../../hooks/items/useItem';
import { useItemNavigation } from '../../../hooks/items/useItemNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { BottomBar } from '../../BottomBar';
import { Button } from '../../Button';
import { Row } from '../../Layout';
import { OfflineNotice } from '../../OfflineNotice';
import { GenerationRetryButton, PushButton } from '../ItemButtons';
import { ItemNotice } from '../ItemNotice';
import { ItemPrice } from '../ItemPrice';
import { ShopGate } from '../ShopGate';
import { DraftButton, PushConfirmationButtons } from './DraftButtons';

function MainAction({ view }: { view: ItemView }): ReactElement | null {
  const { t } = useTranslation('items');
  const openItem = useItemNavigation();
  const { item, state } = view;

  switch (state) {
    case 'draftLocal':
    case 'generating':
      return (
        <Button
          icon="sparkles-outline"
          label={t('generate')}
          onPress={() => openItem(item)}
          isBusy={state === 'generating'}
          busyLabel={t('states.generating')}
        />
      );
    case 'failed':
      return <GenerationRetryButton itemId={item.id} />;
    case 'pushingElsewhere':
      return null;
    case 'pushUnconfirmed':
      return item.push && <PushConfirmationButtons itemId={item.id} pushId={item.push.id} />;
    case 'pushed':
      return <DraftButton item={item} />;
    default:
      return (
        <ShopGate>
          <Row gap="lg">
            <ItemPrice item={item} variant="figure" />
            <PushButton view={view} fill />
          </Row>
        </ShopGate>
      );
  }
}

export function EditorBar({ view }: { view: ItemView }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  // Above the keyboard, notices would cover the focused field. Multiline fields and the decimal pad have no Done key.
  if (isKeyboardVisible) {
    return (
      <BottomBar>
        <Row gap="sm">
          <Button variant="outline" size="small" label={t('done')} onPress={() => Keyboard.dismiss()} />
          <PushButton view={view} size="small" fill />
        </Row>
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {isOnline ? <ItemNotice view={view} /> : <OfflineNotice />}
      <MainAction view={view} />
    </BottomBar>
  );
}
