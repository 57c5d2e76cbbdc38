import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type OTPTextInput from 'react-native-otp-textinput';

import { describeFailure } from '@/apis/failure';
import { Button, FieldMessage } from '@/components/core';
import { spacing } from '@/constants/theme';
import type { CodePrompt } from '@/hooks/account/useCodeVerification';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { CODE_LENGTH } from '@/lib/verificationCode';

import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

type CodeEntryProps = { prompt: CodePrompt };
type Feedback = ComponentProps<typeof FieldMessage>;

const CODE_SENT: Feedback = { tone: 'success', message: 'We sent a new code. Use the latest one.' };

export function CodeEntry({ prompt }: CodeEntryProps): ReactElement {
  const inputRef = useRef<OTPTextInput>(null);
  const [code, setCode] = useState('');
  const [feedback, setFeedback] = useState<Feedback | null>(null);

  const [verifyCode, isVerifying] = useExclusiveAction(async (enteredCode: string) => {
    setFeedback(null);
    const failure = await prompt.verifyCode(enteredCode);
    if (failure) setFeedback({ tone: 'danger', message: describeFailure(failure) });
    // After any other failure the code may be right, so it stays for a retry.
    if (failure?.kind === 'rejected') inputRef.current?.clear();
  });

  const [resendCode, isResending] = useExclusiveAction(async () => {
    const failure = await prompt.resendCode();
    setFeedback(failure ? { tone: 'danger', message: describeFailure(failure) } : CODE_SENT);
    if (!failure) inputRef.current?.clear();
  });

  return (
    <>
      <View style={styles.group}>
        <CodeInput
          inputRef={inputRef}
          isInvalid={feedback?.tone === 'danger' && code === ''}
          onChange={setCode}
          onComplete={verifyCode}
        />
        {feedback && <FieldMessage {...feedback} />}
      </View>
      <View style={styles.group}>
        <Button
          label="Verify"
          isDisabled={code.length !== CODE_LENGTH}
          isLoading={isVerifying}
          onPress={() => verifyCode(code)}
        />
        <ResendCodeButton
          key={prompt.resendTime}
          resendTime={prompt.resendTime}
          isLoading={isResending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
