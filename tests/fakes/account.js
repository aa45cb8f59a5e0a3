export function createServices() {
  let storedTokens = null;
  const tokenStore = {
    readTokens: async () => storedTokens,
    async writeTokens(tokens) {
      storedTokens = tokens;
    },
    async deleteTokens() {
      storedTokens = null;
    },
  };
  return { tokenStore };
}

export function installHandlers(api, { profile }) {
  let storedProfile = profile;
  api.onGet("/me").reply(() => [200, storedProfile]);
  api.onPatch("/me").reply((request) => {
    storedProfile = { ...storedProfile, ...JSON.parse(request.data) };
    return [200, storedProfile];
  });
}
