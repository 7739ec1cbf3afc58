import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // Every call takes the client as an option, so no module holds a global one.
    { name: '@hey-api/sdk', client: false },
    // The schemas validate responses and stored routes.
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
});
