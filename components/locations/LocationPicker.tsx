import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Location } from '@/apis/generated';
import { NavigationBar, Screen } from '@/components/core';
import { useCloseOnNavigation } from '@/hooks/useCloseOnNavigation';
import { useDirectoryStore } from '@/store/directory';

import { DirectoryError } from './DirectoryError';
import { LocationListSkeleton } from './LocationListSkeleton';
import { LocationPickerList } from './LocationPickerList';

type LocationPickerProps = {
  isVisible: boolean;
  title: string;
  selectedLocationId: string | null;
  /** Does not close the picker. */
  onSelect: (location: Location) => void;
  onClose: () => void;
};

export function LocationPicker({ isVisible, title, onClose, ...listProps }: LocationPickerProps): ReactElement {
  const { directory, hasRefreshFailed } = useDirectoryStore();
  const isMotionReduced = useReducedMotion();
  useCloseOnNavigation(isVisible, onClose);

  return (
    <Modal
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'fade' : 'slide'}
      onRequestClose={onClose}
    >
      <Screen>
        <NavigationBar title={title} isModal onBack={onClose} />
        {directory && <LocationPickerList locations={directory.locations} {...listProps} />}
        {!directory && (hasRefreshFailed ? <DirectoryError /> : <LocationListSkeleton />)}
      </Screen>
    </Modal>
  );
}
