import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../hooks/useBackHandler';
import { defineStyles } from '../theme/defineStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

const MAX_HEIGHT_RATIO = 0.85;
/** Without these, the sheet's pan gesture takes horizontal drags from sliders and chip rows on Android. */
const PAN_THRESHOLDS: [number, number] = [-10, 10];

export const IsInSheetContext = createContext(false);

export interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface Props extends SheetState, PropsWithChildren {
  title: string;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

/** A bottom sheet that takes the height of its content and scrolls beyond `MAX_HEIGHT_RATIO`. */
export function Sheet({ isOpen, onClose, title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  // Sheets are drawn above every screen, and a notification or an expired session can open another one.
  const isVisible = useIsFocused() && isOpen;

  useBackHandler(isVisible, onClose);

  useEffect(() => {
    if (isVisible === isPresentedRef.current) return;
    isPresentedRef.current = isVisible;
    Keyboard.dismiss();
    if (isVisible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isVisible]);

  // The library also reports a dismissal that `isVisible` caused. Only a swipe or a backdrop press calls `onClose`.
  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      activeOffsetY={PAN_THRESHOLDS}
      failOffsetX={PAN_THRESHOLDS}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Column role="dialog" aria-label={title} aria-modal gap="md" style={styles.content}>
          <Row>
            <Column fill>
              <AppText variant="header" role="heading">
                {title}
              </AppText>
            </Column>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  handle: { width: 36, height: 4, backgroundColor: colors.divider },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
}));
