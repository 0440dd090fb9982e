import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev}/test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each test file opens its own pools; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
