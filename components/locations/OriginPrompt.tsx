import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card } from '@/components/core';

type OriginPromptProps = { isLocating: boolean; onLocate: () => void };

export function OriginPrompt({ isLocating, onLocate }: OriginPromptProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="secondary" style={styles.message}>
        Search or use your location to see what’s nearest.
      </AppText>
      <Button label="Near me" icon="near-me" isCompact isLoading={isLocating} onPress={onLocate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  message: { flexGrow: 1, flexBasis: 120 },
});
