import { defineConfig } from 'vitest/config';

// Many of these tests start processes, which a busy machine does slowly.
export default defineConfig({ test: { testTimeout: 60_000 } });
