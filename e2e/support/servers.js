const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);

export const APP_PORT = BASE_PORT;

/** Two complete servers: one with the fixed recognizer and recipes, one with the built-in ones. */
export const API_SERVERS = {
  fake: { instanceName: "e2e_fake", port: BASE_PORT + 1, hasFakeModels: true },
  builtIn: { instanceName: "e2e_built_in", port: BASE_PORT + 2, hasFakeModels: false },
};

export function buildLoopbackUrl(port) {
  return `http://127.0.0.1:${port}`;
}

export function buildServerEnvironment({ instanceName, hasFakeModels }) {
  return {
    INSTANCE_NAME: instanceName,
    FAKE_MODELS: String(hasFakeModels),
    OBJECT_LABELER_URL: "",
    LOG_LEVEL: "ERROR",
  };
}
