import { defineConfig } from 'drizzle-kit';

// `npx drizzle-kit generate` adds a migration. A phone skips edits to a migration that it has applied.
export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/storage/schema.ts',
  out: './src/storage/migrations',
});
