import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses an element, and lets what follows at once from that happen. */
export const pressElement = (element) => act(async () => fireEvent.press(element));

export const press = async (words) => pressElement(await screen.findByText(words));
export const pressLabel = async (label) => pressElement(await screen.findByLabelText(label));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** The `[name, params]` of the screen that `renderScreen` was led to. */
export const destination = async () =>
  JSON.parse((await screen.findByTestId('destination')).props.children);
