import { App } from "@meantime/mobile/src/app/App";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, TextInput } from "react-native";

import { createNodeServices } from "../nodeServices";

/** Lets pending queries, effects and short timers finish. */
export async function waitForIdle() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(20));
}

/** Starts the whole app on `services`, optionally from the link `url`. */
export async function launchApp(services, url = null) {
  services.device.launchUrl = url;
  jest.mocked(AppState.addEventListener).mockClear();
  render(<App services={services} />);
  await waitForIdle();
}

/** Starts the whole app on a new database. Takes the options of `createNodeServices`, and `url`. */
export async function renderApp({ url, ...options } = {}) {
  const services = await createNodeServices(options);
  await launchApp(services, url);
  return services;
}

export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForIdle();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForIdle();
}

/** The labels of the inputs that take the focus within the next second. */
export async function listFocusedLabels() {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return focus.mock.contexts.map((input) => input.props["aria-label"]);
}

export async function returnToForeground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === "change");
  act(() => {
    for (const [, listener] of listeners) listener("active");
  });
  await waitForIdle();
}
