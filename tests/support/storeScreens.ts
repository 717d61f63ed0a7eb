import { fillField, pressButton } from './interactions';

export async function fillRequiredStoreFields(name: string): Promise<void> {
  await fillField('Store name', name);
  await pressButton('Food');
  await pressButton('Place the pin');
  await pressButton('Use this location');
}
