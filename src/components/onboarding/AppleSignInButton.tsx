import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/theme';

export function AppleSignInButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const { appleSignIn } = useServices().device;
  const { isDark, radii } = useTheme();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    void appleSignIn.isAvailable().then(setIsAvailable);
  }, [appleSignIn]);

  if (!isAvailable) return null;
  return (
    <AppleAuthenticationButton
      testID="apple-sign-in"
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { height: 50 } });
