import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/core';
import { sizes } from '@/constants/theme';
import { useCountdown } from '@/hooks/useCountdown';
import { formatCountdown } from '@/lib/verificationCode';

type ResendCodeButtonProps = { resendTime: number; isLoading: boolean; onPress: () => void };

/** A countdown until `resendTime`, then the button. */
export function ResendCodeButton({ resendTime, isLoading, onPress }: ResendCodeButtonProps): ReactElement {
  const remainingSeconds = useCountdown(resendTime);

  if (remainingSeconds === 0) {
    return <Button label="Send a new code" variant="link" isCompact isLoading={isLoading} onPress={onPress} />;
  }
  return (
    <View style={styles.countdown}>
      <AppText variant="caption" isCentered isTabular>
        Send a new code in {formatCountdown(remainingSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
