import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

type FieldMessageProps = { tone: 'success' | 'danger'; message: string };

export function FieldMessage({ tone, message }: FieldMessageProps): ReactElement {
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon name={tone === 'success' ? 'check-circle' : 'error'} size={17} color={tone} />
      <AppText variant="caption" color={tone} role={tone === 'danger' ? 'alert' : undefined} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flexShrink: 1 },
});
