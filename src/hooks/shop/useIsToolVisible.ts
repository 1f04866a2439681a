import { useIsFocused } from '@react-navigation/native';

import { useConnectedShop } from '../useConnectedShop';

/** Sheets and dialogs are drawn above every screen, so a tool shows its own only while this is true. */
export function useIsToolVisible(): boolean {
  const isFocused = useIsFocused();
  return useConnectedShop() !== null && isFocused;
}
