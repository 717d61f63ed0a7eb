import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fetchActiveOfferCount } from '@/api/listings/offers';
import { fetchAllProducts } from '@/api/products/productReads';
import { filesStandIn } from '@/dev/standIns/filesStandIn';
import { createMemoryMediaStore } from '@/dev/standIns/memoryMediaStore';
import { photoPickerStandIn } from '@/dev/standIns/photoPickerStandIn';
import { RefusalError } from '@/domain/refusal';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { buildProduct } from '@/tests/support/builders/product';
import { writeDocument } from '@/tests/support/documents';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestStoreOwner } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

async function selectTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

describe('the owner’s catalogue', () => {
  it('adds a product with a photo', async () => {
    const owner = await createTestStoreOwner();
    const { services } = await renderApp({ signedInAs: owner, path: '/owner/products' });

    await pressButton('Add product');
    await pressButton('Choose photo');
    await screen.findByLabelText('Remove photo 1');
    await fillField('Name', 'Blue running shoes');
    await fillField('Price in INR', '₹ 2,500');
    await pressButton('Save product');
    await screen.findByLabelText('Edit Blue running shoes');

    const [product] = await fetchAllProducts(owner.backend, owner.store.id);
    expect(product).toMatchObject({ price: 2500 });
    expect(await services.mediaStore.getStatus(product?.imageUrls[0] ?? '')).toBe('uploaded');
  });

  it('marks a product out of stock in one tap', async () => {
    const owner = await createTestStoreOwner();
    const storeId = owner.store.id;
    await writeDocument(getAdminFirestore(), 'products', buildProduct({ id: storeId, storeId }));
    await renderApp({ signedInAs: owner, path: '/owner/products' });

    fireEvent.press(await screen.findByRole('radio', { name: 'Out of stock' }));

    await waitUntil(async () =>
      expect(await fetchAllProducts(owner.backend, storeId)).toMatchObject([
        { availability: 'out' },
      ]),
    );
  });

  it('removes the upload of a discarded form', async () => {
    const mediaStore = createMemoryMediaStore();
    const uploadFile = jest.spyOn(mediaStore, 'uploadFile');
    const signedInAs = await createTestStoreOwner();
    await renderApp({ signedInAs, path: '/owner/products', services: { mediaStore } });
    await pressButton('Add product');
    await pressButton('Choose photo');
    await screen.findByLabelText('Remove photo 1');

    await pressButton('Back');
    await pressButton('Discard');

    const { url } = await uploadFile.mock.results[0]?.value;
    await waitUntil(async () => expect(await mediaStore.getStatus(url)).toBe('missing'));
  });

  it('links to the settings when the camera is refused, and still saves an offer', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const pickPhotos = () => Promise.reject(new RefusalError('camera_refused', 'Denied'));
    const services = { photoPicker: { ...photoPickerStandIn, pickPhotos } };
    await renderApp({ signedInAs: await createTestStoreOwner(), path: '/owner/offers', services });

    await pressButton('Create offer');
    await pressButton('Take photo');
    await pressButton('Open settings');
    await fillField('Discount', '20% off');
    await fillField('Title', 'All cakes');
    await pressButton('Save offer');

    expect(await screen.findByLabelText('Edit All cakes')).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
  });

  it('shows a new offer on returning to Discover', async () => {
    const owner = await createTestStoreOwner();
    await renderApp({ signedInAs: owner });
    await screen.findByText('Corner Bakery');
    await selectTab('My Store');
    await pressButton(/^Offers/);
    await pressButton('Create offer');
    await fillField('Discount', '20% off');
    await fillField('Title', 'All cakes');
    await pressButton('Save offer');
    await screen.findByLabelText('Edit All cakes');
    await waitUntil(async () =>
      expect(await fetchActiveOfferCount(owner.backend, owner.store.id, Date.now())).toBe(1),
    );

    await pressButton('Back');
    await selectTab('Discover');

    expect(await screen.findByRole('button', { name: /^20% off/ })).toBeOnTheScreen();
  });

  it('previews a CSV file with its skipped rows, then imports it', async () => {
    const text = 'Item Name;Price\r\nMasala chai;25\r\nSamosa;cheap\r\nLassi;60,50\r\n';
    const file = { name: 'menu.csv', byteCount: text.length, readText: async () => text };
    const services = { files: { ...filesStandIn, pickFile: async () => file } };
    const signedInAs = await createTestStoreOwner();
    await renderApp({ signedInAs, path: '/owner/products', services });

    await pressButton('Import from CSV');
    await pressButton('Choose CSV file');
    fireEvent.press(await screen.findByRole('radio', { name: 'Skip 1' }));
    await screen.findByText('Row 3');
    await pressButton('Import 2 products');
    await pressButton('See your products');

    expect(await screen.findByLabelText('Edit Lassi')).toBeOnTheScreen();
    expect(screen.getByText('₹60.50')).toBeOnTheScreen();
  });
});
