export function installHandlers(api) {
  api.onGet(/^\/products\//).reply(404, { code: "not_found", message: "Not found.", fields: {} });
}
