const expoPreset = require("jest-expo/jest-preset");

const sharedOptions = {
  roots: ["mobile", "tests"],
  clearMocks: true,
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/mobile/src/$1",
    "^@tests/(.*)$": "<rootDir>/tests/$1",
    // Metro bundles these from source. Their CommonJS builds load slowly or raise worklet errors.
    "^(@gorhom/bottom-sheet|react-native-gesture-handler|react-native-paper)$": "$1/src",
    "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
  },
  transformIgnorePatterns: [
    ...expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(uuid|@gorhom|"),
    ),
    "/lib/commonjs/",
  ],
};

// `*.test.js` files render nothing and run once. `*.test.jsx` files run under both phone presets.
module.exports = {
  // With a cold cache, the first test also compiles the libraries that it renders.
  testTimeout: 180_000,
  // V8 keeps about 150 MB of each finished screen test file. A worker with a heap of gigabytes
  // takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: "800MB",
  // The default leaves one core idle, which is half of a CI machine.
  maxWorkers: "100%",
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testMatch: ["**/*.test.js"],
      setupFilesAfterEnv: ["./tests/setupLogic.js"],
    },
    ...["ios", "android"].map((platform) => ({
      ...sharedOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ["**/*.test.jsx"],
      resolver: "react-native-worklets/jest/resolver",
      setupFilesAfterEnv: ["./tests/setupLogic.js", "./tests/setupScreens.js"],
    })),
  ],
};
