// Whatever the app draws comes after a reply, a timer or a layout pass, so each of these waits.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** The last such button, which is the one on top, once it can be pressed. */
export async function press(name) {
  const buttons = await screen.findAllByRole('button', {
    name,
    disabled: false,
  });
  fireEvent.press(buttons.at(-1));
}

export const pressLabel = async (label) =>
  fireEvent.press(await screen.findByLabelText(label));

export const flip = async (name, on = true) =>
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', on);

export const shown = (text, count = 1) =>
  waitFor(() =>
    expect([text, screen.queryAllByText(text).length]).toEqual([text, count]),
  );

export const rowsBecome = (count) =>
  waitFor(() =>
    expect(screen.queryAllByTestId('money-row').length).toBe(count),
  );

export async function goToUpload() {
  await pressLabel('Events');
  await press(/Trail des Crêtes/);
  await press(/Upload/);
}
