/**
 * The app's sync code against the real server. `npm run test:sync` builds the server first.
 * @type {import("jest").Config}
 */
module.exports = {
  roots: ["<rootDir>/__tests__/sync"],
  testMatch: ["**/*.test.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  // Global lookups are slow in Jest's sandbox, and Drizzle makes very many of these.
  sandboxInjectedGlobals: ["Array", "Object", "Symbol"],
  // The fault tests close every connection to the shared database.
  maxWorkers: 1,
  testTimeout: 180_000,
};
