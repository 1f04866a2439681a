/** The real sheet opens and closes only after native layout events and animations. */
import { Fragment, useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

export const BottomSheetModalProvider = Fragment;

export function BottomSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<unknown> }>) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }));
  return isPresented ? children : null;
}
