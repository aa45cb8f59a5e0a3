/** `scope` is a page or a locator. A string `name` must match the whole accessible name. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

/** Screens below the current one stay mounted, so this matches only visible text. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}
