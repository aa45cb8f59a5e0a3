import { buildHousehold } from "../builders/household";

/** The `household` option of `renderApp` is passed to `buildHousehold`. */
export function installHandlers(api, { profile, household }) {
  api.onGet("/household").reply(200, buildHousehold({ profile, ...household }));
}
