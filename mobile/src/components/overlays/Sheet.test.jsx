import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { advanceTime } from "@tests/renderApp";
import { ScrollView, TextInput } from "react-native";
import { KeyboardController, KeyboardEvents } from "react-native-keyboard-controller";

import { Sheet } from "./Sheet";

function showKeyboard(height) {
  const [, listener] = KeyboardEvents.addListener.mock.calls.find(
    ([eventName]) => eventName === "keyboardWillShow",
  );
  act(() => listener({ height }));
}

/** Focuses an input of 50 dp at `y`, in a sheet that shows 700 dp, of which a keyboard covers 300. */
async function focusInputAt(y) {
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, y, 300, 50),
  });
  render(<Sheet title="Report" />);
  fireEvent(screen.getByText("Report"), "layout", { nativeEvent: { layout: { height: 700 } } });
  showKeyboard(300);
  await advanceTime(500);
}

test("an input under the keyboard scrolls above it", async () => {
  await focusInputAt(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 190 });
});

test("an input above the keyboard does not scroll", async () => {
  await focusInputAt(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test.each([
  ["closes the sheet", false, 1],
  ["keeps the sheet open while the keyboard is visible", true, 0],
])("pressing the backdrop %s", (title, isKeyboardVisible, expectedCallCount) => {
  const onClose = jest.fn();
  KeyboardController.isVisible.mockReturnValue(isKeyboardVisible);
  render(<Sheet title="Report" onClose={onClose} />);

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
