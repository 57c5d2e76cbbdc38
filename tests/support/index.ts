// launchApp comes first: expo-router's testing library registers module mocks that the other imports rely on.
export { launchApp } from './launchApp';

export { advanceTime, resumeApp, secureItems, secureStorage, setAirplaneMode } from './device';
export { BORDER_LOCATION, createServer, STANDARD_LOCATION } from './directory';
export { enterText, pressButton, pressControl, settleScreen } from './interactions';
