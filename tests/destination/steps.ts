import { screen, userEvent, within } from '@testing-library/react-native';

import { pressButton } from '../support/spotting';

export const OAK_PARK = { lat: 41.885, lng: -87.7845 };

export async function searchFor(text: string) {
  await pressButton(/^Search|^Where to/);
  await userEvent.paste(await screen.findByLabelText('Town or city'), text);
}

export async function chooseDestination(name = 'Oak Park') {
  await searchFor(name);
  await pressButton(new RegExp(`^${name}, Illinois`));
}

/** Returns queries for one column of the Destination panel. */
export async function findColumn(label: string) {
  return within(await screen.findByLabelText(label));
}
