import { screen, waitFor } from '@testing-library/react-native';
import { findHeading, pressControl } from './renderApp';

/** A card's accessible name is "model, supplier, colour, size, price". */
const CARD_NAME = /, \d+–\d+–\d+, /;

export function listCardNames(): string[] {
  return screen.queryAllByLabelText(CARD_NAME).map(card => card.props.accessibilityLabel as string);
}

/** Waits until the grid shows exactly `modelNames`, in that order. */
export async function expectCards(modelNames: string[]): Promise<void> {
  await waitFor(() => expect(listCardNames().map(name => name.split(',')[0])).toEqual(modelNames));
}

/** Starts on Client List. With `clientName`, that client becomes the active one. */
export async function openCatalog(clientName?: RegExp): Promise<void> {
  if (clientName) {
    await pressControl(clientName);
  }
  await pressControl(clientName ? 'Browse catalog' : 'Catalog');
  await findHeading('Catalog');
}

export async function openFrame(modelName: string): Promise<void> {
  await pressControl(new RegExp(`^${modelName},`));
  await findHeading(modelName);
}
