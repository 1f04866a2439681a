import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useItemView, type ItemView } from '../../../hooks/items/useItem';
import { useItemNavigation } from '../../../hooks/items/useItemNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { BottomBar } from '../../BottomBar';
import { Button } from '../../Button';
import { Row } from '../../Layout';
import { OfflineNotice } from '../../OfflineNotice';
import { Sheet } from '../../Sheet';
import { GenerationRetryButton } from '../GenerationRetryButton';
import { ItemNotice } from '../ItemNotice';
import { PushButton } from '../PushButton';
import { ShopGate } from '../ShopGate';
import { PriceButton } from './PriceButton';
import { PriceFields } from './PriceFields';
import { PushConfirmationButtons } from './PushConfirmationButtons';
import { PushedItemActions } from './PushedItemActions';

function MainAction({ view, onEditPrice }: { view: ItemView; onEditPrice: () => void }): ReactElement | null {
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
      return <PushedItemActions item={item} />;
    default:
      return (
        <ShopGate>
          <Row gap="lg">
            <PriceButton item={item} onPress={onEditPrice} />
            <PushButton view={view} fill />
          </Row>
        </ShopGate>
      );
  }
}

/** Notices would cover the focused field, and neither multiline fields nor the decimal pad have a Done key. */
function KeyboardActions({ view }: { view: ItemView }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button variant="outline" size="small" label={t('done')} onPress={() => Keyboard.dismiss()} />
      <PushButton view={view} size="small" fill />
    </Row>
  );
}

/** Reads the item itself: a prop passes the sheet's portal one commit late, and would replace the typed price. */
function PriceSheetContent({ itemId }: { itemId: string }): ReactElement | null {
  const view = useItemView(itemId);
  return view ? <PriceFields item={view.item} /> : null;
}

export function EditorBar({ view }: { view: ItemView }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isPricing, setIsPricing] = useState(false);

  return (
    <BottomBar>
      {isKeyboardVisible ? (
        <KeyboardActions view={view} />
      ) : (
        <>
          {isOnline ? <ItemNotice view={view} /> : <OfflineNotice />}
          <MainAction view={view} onEditPrice={() => setIsPricing(true)} />
        </>
      )}
      <Sheet title={t('price.heading')} isOpen={isPricing} onClose={() => setIsPricing(false)}>
        <PriceSheetContent itemId={view.item.id} />
        <Button label={t('common:done')} onPress={() => setIsPricing(false)} />
      </Sheet>
    </BottomBar>
  );
}
