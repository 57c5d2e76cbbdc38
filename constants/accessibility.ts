import { Platform, type Role } from 'react-native';

/** iOS maps the `tab` role to no VoiceOver trait. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
