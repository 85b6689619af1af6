const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@shopify/flash-list",
  "d3-",
  "internmap",
  "kdbush",
  "nativewind",
  "standard-navigation",
  "supercluster",
];

const common = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/(dev/)?build/", "<rootDir>/server/target/"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
};

/** Screen tests (`.test.tsx`) run once for each platform. */
function createPlatformProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/__tests__/**/*.test.tsx"],
    // Timers run only while a test waits, so that no state update happens outside `act`.
    fakeTimers: { enableGlobally: true, doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] },
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setUpNativeModules.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    moduleNameMapper: {
      ...common.moduleNameMapper,
      // Phones run these packages' TypeScript source, while Jest would load their CommonJS builds.
      "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src/index",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: "logic",
      transform: { "\\.m?[jt]s$": "babel-jest" },
      testMatch: ["<rootDir>/__tests__/{features,shared}/**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/__tests__/support/setUpExpoModules.ts"],
      testEnvironment: "<rootDir>/__tests__/support/TimeZoneEnvironment.js",
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
