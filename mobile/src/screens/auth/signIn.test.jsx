import { fireEvent, screen } from "@testing-library/react-native";
import { buildCredentials } from "@tests/builders/profile";
import { advanceTime, listRequestBodies, renderApp } from "@tests/renderApp";

import { TAB_ROLE } from "@/navigation/TabBar";

async function submitEmail(email, reply = [204]) {
  const app = await renderApp({ isSignedIn: false });
  app.api.onPost("/auth/code").reply(...reply);
  await app.user.paste(screen.getByLabelText("E-mail"), email);
  await app.user.press(screen.getByRole("button", { name: "Send me a code" }));
  return app;
}

test("a pasted code with spaces signs in", async () => {
  const { api } = await submitEmail(" alex@example.com ");
  const body = expect.objectContaining({ email: "alex@example.com", code: "482719" });
  api.onPost("/auth/verify", body).reply(200, buildCredentials());

  fireEvent.changeText(await screen.findByLabelText("6-digit code"), "482 719");

  expect(await screen.findByRole(TAB_ROLE, { name: "Fridge" })).toBeSelected();
});

test("an incorrect code shows a message and stays in the field", async () => {
  const { api, user } = await submitEmail("alex@example.com");
  api.onPost("/auth/verify").reply(400, { code: "code_incorrect" });

  await user.paste(await screen.findByLabelText("6-digit code"), "000000");

  expect(await screen.findByText("That code isn’t right. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("000000");
});

test("a code is sent again with the same request ID after a lost response", async () => {
  const { api, user } = await submitEmail("alex@example.com");
  api.onPost("/auth/verify").timeout();
  await user.paste(await screen.findByLabelText("6-digit code"), "482719");
  await advanceTime(10_000);

  await user.press(screen.getByRole("button", { name: "Sign in" }));

  const [request, retry] = listRequestBodies(api, "post", "/auth/verify");
  expect(retry.requestId).toMatch(request.requestId);
});

test("the keyboard's send key requests no second code while the first is pending", async () => {
  const { api } = await submitEmail("alex@example.com", [() => new Promise(() => {})]);

  fireEvent(screen.getByLabelText("E-mail"), "submitEditing");
  await advanceTime(50);

  expect(listRequestBodies(api, "post", "/auth/code")).toHaveLength(1);
});

test("the privacy page opens before sign-in", async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await user.press(screen.getByRole("link", { name: /^Encrypted in transit/ }));

  expect(screen.getByText("What Crispin keeps")).toBeOnTheScreen();
});

test("a new code can be requested after 30 seconds", async () => {
  const { api, user } = await submitEmail("alex@example.com");
  await screen.findByText("Check your e-mail");
  await advanceTime(31_000);

  await user.press(screen.getByRole("button", { name: "Send a new code" }));

  expect(listRequestBodies(api, "post", "/auth/code")).toHaveLength(2);
});

test("a malformed address shows a field error", async () => {
  await submitEmail("alex@", [400, { code: "validation_error", fields: { email: "invalid" } }]);

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test("an SMTP failure asks the user to try again", async () => {
  await submitEmail("alex@example.com", [503, { code: "email_unavailable" }]);

  expect(await screen.findByText(/couldn’t be sent just now. Try again/)).toBeOnTheScreen();
});

test("sign-in is disabled offline", async () => {
  await renderApp({ isSignedIn: false, isOnline: false });

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send me a code" })).toBeDisabled();
});

function renderWithProviders(providers) {
  return renderApp({
    isSignedIn: false,
    configure: ({ api }) => api.onGet("/auth/providers").reply(200, { providers }),
  });
}

test("only a configured provider has a button", async () => {
  await renderWithProviders(["google"]);

  expect(screen.getByRole("button", { name: /Google/i })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Apple/i })).toBeNull();
});

test("an address that the provider does not vouch for is confirmed with a code", async () => {
  const { api, user } = await renderWithProviders(["google"]);
  api.onPost("/auth/code").reply(204);
  api.onPost("/auth/social").replyOnce(202, { email: "alex@example.com" });
  api.onPost("/auth/social").replyOnce(200, buildCredentials());

  await user.press(screen.getByRole("button", { name: /Google/i }));
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), "482719");
  await screen.findByRole(TAB_ROLE, { name: "Fridge" });

  expect(listRequestBodies(api, "post", "/auth/social")[1]).toMatchObject({
    idToken: "id-token",
    code: "482719",
  });
});
