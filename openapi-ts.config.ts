import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'apis/generated',
  // The zod schemas validate persisted state and give the forms the server's length limits.
  plugins: ['@hey-api/typescript', { name: 'zod', requests: false, responses: false }],
});
