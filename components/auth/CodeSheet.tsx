import type { ReactElement } from 'react';

import { AppText, BottomSheet } from '@/components/core';
import type { CodePrompt } from '@/hooks/account/useCodeVerification';

import { CodeEntry } from './CodeEntry';

type CodeSheetProps = { channel: 'email' | 'sms'; prompt: CodePrompt | null };

export function CodeSheet({ channel, prompt }: CodeSheetProps): ReactElement | null {
  if (!prompt) return null;

  return (
    <BottomSheet isVisible title="Enter your code" onClose={prompt.closePrompt}>
      {channel === 'sms' ? (
        <AppText variant="secondary">We texted 6 digits to {prompt.recipientLabel}.</AppText>
      ) : (
        <AppText variant="secondary">
          Check your inbox or spam folder at{'\n'}
          <AppText variant="secondaryStrong">{prompt.recipientLabel}</AppText>
        </AppText>
      )}
      <CodeEntry prompt={prompt} />
    </BottomSheet>
  );
}
