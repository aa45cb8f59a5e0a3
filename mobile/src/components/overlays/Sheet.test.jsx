import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createServices } from "@tests/fakes/device";
import { advanceTime } from "@tests/renderApp";
import { ScrollView, Text, TextInput } from "react-native";
import { KeyboardController, KeyboardEvents } from "react-native-keyboard-controller";

import { ServicesContext } from "@/contexts/ServicesContext";
import { navigationRef, RootStack } from "@/navigation/RootStack";

import { Sheet } from "./Sheet";

const DISCARD_QUESTION = "Discard your changes?";

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));
const pressBackdrop = () => pressButton("Close");
const pressAndroidBack = () => fireEvent(screen.getByLabelText("Report"), "requestClose");
const dragSheetAway = () => fireEvent(screen.getByText("Report"), "close");

const DISMISSALS = [
  ["a backdrop press", pressBackdrop],
  ["Android's back button", pressAndroidBack],
  ["a drag", dragSheetAway],
];

beforeAll(() => MaterialCommunityIcons.loadFont());

/** Renders a sheet on the first screen of a stack, and returns its `onClose` mock. */
function renderSheet(props) {
  const onClose = jest.fn();
  const SheetScreen = () => <Sheet title="Report" onClose={onClose} {...props} />;
  const EmptyScreen = () => null;
  const routes = { First: { component: SheetScreen }, Second: { component: EmptyScreen } };
  render(
    <ServicesContext value={createServices({})}>
      <RootStack routes={routes} />
    </ServicesContext>,
  );
  return onClose;
}

function showKeyboard(height) {
  const [, listener] = KeyboardEvents.addListener.mock.calls.find(
    ([eventName]) => eventName === "keyboardWillShow",
  );
  act(() => listener({ height }));
}

/** Focuses an input of 50 dp at `y`, in a sheet that shows 700 dp, of which a keyboard covers 300. */
async function focusInputAt(y, sheetProps) {
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, y, 300, 50),
  });
  renderSheet(sheetProps);
  fireEvent(screen.getByText("Report"), "layout", { nativeEvent: { layout: { height: 700 } } });
  showKeyboard(300);
  await advanceTime(500);
}

test("an input under the keyboard scrolls above it", async () => {
  await focusInputAt(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 190 });
});

test("an input also scrolls clear of the footer", async () => {
  await focusInputAt(500, { footer: <Text>Send</Text> });

  fireEvent(screen.getByText("Send"), "layout", { nativeEvent: { layout: { height: 60 } } });
  await advanceTime(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 250 });
});

test("an input above the keyboard does not scroll", async () => {
  await focusInputAt(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test("a backdrop press keeps the sheet open while the keyboard is visible", () => {
  const onClose = renderSheet();
  KeyboardController.isVisible.mockReturnValueOnce(true);

  pressBackdrop();

  expect(onClose).not.toHaveBeenCalled();
});

test.each(DISMISSALS)("%s closes a sheet without changes", (description, dismissSheet) => {
  const onClose = renderSheet();

  dismissSheet();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(DISMISSALS)(
  "%s asks before closing a sheet with changes",
  (description, dismissSheet) => {
    const onClose = renderSheet({ hasChanges: true });

    dismissSheet();

    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  },
);

test("Discard changes closes the sheet", () => {
  const onClose = renderSheet({ hasChanges: true });
  pressBackdrop();

  pressButton("Discard changes");

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button closes only the dialog above a sheet", () => {
  const onClose = renderSheet({ hasChanges: true });
  pressBackdrop();

  pressAndroidBack();

  expect(screen.queryByText(DISCARD_QUESTION)).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test("a sheet is hidden while another screen is in front", () => {
  renderSheet();

  act(() => navigationRef.navigate("Second"));

  expect(screen.queryByText("Report", { includeHiddenElements: true })).toBeNull();
});

test("a hidden sheet returns with its screen", () => {
  renderSheet();
  act(() => navigationRef.navigate("Second"));

  act(() => navigationRef.goBack());

  expect(screen.getByText("Report")).toBeOnTheScreen();
});
