import type { ReactElement } from 'react';

import { AppText, BottomSheet } from '@/components/core';
import type { CodePrompt } from '@/hooks/useCodeVerification';

import { CodeEntry } from './CodeEntry';

type CodeSheetProps = { channel: 'email' | 'sms'; prompt: CodePrompt | null };

export function CodeSheet({ channel, prompt }: CodeSheetProps): ReactElement | null {
  if (!prompt) return null;

  return (
    <BottomSheet isVisible title="Enter your code" onClose={prompt.closePrompt}>
      <AppText variant="secondary">
        {channel === 'sms'
          ? `We texted 6 digits to ${prompt.recipientLabel}.`
          : `We emailed ${prompt.recipientLabel}. Nothing yet? Check your spam folder.`}
      </AppText>
      <CodeEntry prompt={prompt} />
    </BottomSheet>
  );
}
