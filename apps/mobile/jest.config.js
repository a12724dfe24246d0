process.env.TZ = "Europe/Berlin";

/** Packages that are published as ES modules or as untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify/flash-list",
  "@lucide/icons",
  "gifted-charts-core",
  "nativewind",
  "p-limit",
  "yocto-queue",
  "standard-navigation",
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["@meantime/dev/testing/jestSetup.ts"],
    transform: {
      "\\.[jt]sx?$": withBabelConfig(transform["\\.[jt]sx?$"]),
      "\\.mjs$": withBabelConfig(transform["\\.[jt]sx?$"]),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      "\\.css$": "@meantime/dev/testing/emptyStylesheet.js",
    },
  };
}

/** The workspace packages outside this directory need this app's Babel configuration too. */
function withBabelConfig([transformer, options]) {
  return [transformer, { ...options, configFile: require.resolve("./babel.config.js") }];
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  maxWorkers: "100%",
  // Each test file loads the whole app, so a worker that is never restarted keeps growing.
  workerIdleMemoryLimit: "700MB",
  // On a cold cache, the first test of a file also compiles the modules that load lazily.
  testTimeout: 180_000,
};
