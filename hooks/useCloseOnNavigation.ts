import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** A native modal would otherwise stay above the screen that a link or a notification opens. */
export function useCloseOnNavigation(isVisible: boolean, onClose: () => void): void {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onClose);

  useEffect(() => {
    if (isVisible) return navigation.addListener('blur', () => handleBlur());
  }, [isVisible, navigation]);
}
