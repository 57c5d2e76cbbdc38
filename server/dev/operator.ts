import { loadDevDefaults } from './environment.ts';

loadDevDefaults();
// A static import would run the command before the defaults are loaded.
await import('../src/cli.ts');
