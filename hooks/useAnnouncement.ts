import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` on mount and whenever it changes, unless the screen is hidden. */
export function useAnnouncement(message: string): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!navigation || navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
