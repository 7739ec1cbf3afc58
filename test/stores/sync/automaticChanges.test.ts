import { toPoint } from '@/lib/geo';
import { buildExportFile } from '@/lib/placeFiles/buildExportFile';
import { MINUTE_MS } from '@/lib/time';
import type { Pin } from '@/types/pin';

import { buildPin, buildPointNorth, NOW_MS } from '../../support/builders';
import {
  createDeviceServices,
  type Device,
  getPinNames,
  launchDevice,
  launchLinkedDevice,
  linkDevice,
  syncInOrder,
} from './launchDevice';

const OLD_FLAT = buildPin({ name: 'Old flat' });
const NEW_FLAT = buildPin({ name: 'New flat', ...buildPointNorth(5000) });

let phone: Device;
let tablet: Device;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  phone = await launchDevice();
  await phone.pins.addPins([OLD_FLAT, NEW_FLAT]);
  tablet = await launchLinkedDevice(phone);
});

function setHome({ quickNav }: Device, pin: Pin) {
  return quickNav.setSlot('home', { ...toPoint(pin), pinId: pin.id, defaultMode: 'drive' });
}

it('keeps a new Home when another device later moves the pin of the old one', async () => {
  await setHome(phone, OLD_FLAT);
  await syncInOrder(phone, tablet);
  jest.advanceTimersByTime(MINUTE_MS);
  await setHome(phone, NEW_FLAT);
  jest.advanceTimersByTime(MINUTE_MS);
  await tablet.pins.editPin(OLD_FLAT.id, buildPointNorth(20));

  await syncInOrder(tablet, phone, tablet);

  expect(tablet.quickNav.getState().home).toMatchObject({ pinId: NEW_FLAT.id });
});

it("keeps the last position of Home's deleted pin after another device moved it", async () => {
  await setHome(phone, OLD_FLAT);
  await tablet.pins.editPin(OLD_FLAT.id, buildPointNorth(300));
  await syncInOrder(tablet, phone);

  await phone.pins.deletePins([OLD_FLAT.id]);
  await syncInOrder(phone, tablet);

  expect(tablet.quickNav.getState().home).toMatchObject(buildPointNorth(300));
});

it('does not revive a deleted pin by naming it after its street', async () => {
  const pin = buildPin({ name: 'Hotel – 60.16680, 24.94030', address: null });
  await phone.pins.addPins([pin]);
  await syncInOrder(phone, tablet);
  await tablet.pins.deletePins([pin.id]);
  jest.advanceTimersByTime(MINUTE_MS);

  await phone.addresses.fillPinAddress(pin);
  await syncInOrder(tablet, phone);

  expect(phone.pins.getState().records.get(pin.id)).toMatchObject({ deleted: true });
});

describe('a backup that a new phone imports before it is linked', () => {
  async function importBackup() {
    const newPhone = await launchDevice(createDeviceServices(phone.services.sync));
    const { text } = await buildExportFile(phone.pins.getState().pins, 'GeoJSON', NOW_MS);
    newPhone.services.files.setPickedContent(text);
    await newPhone.placeImport.chooseFile();
    await newPhone.placeImport.confirmImport();
    await newPhone.sync.syncNow();
    return newPhone;
  }

  it('adds no duplicates', async () => {
    const newPhone = await importBackup();

    await linkDevice(newPhone, phone);

    expect(getPinNames(newPhone)).toEqual(['New flat', 'Old flat']);
  });

  it('stays undone after a sync', async () => {
    const newPhone = await importBackup();

    await newPhone.placeImport.undoImport();
    await newPhone.sync.syncNow();

    expect(getPinNames(newPhone)).toEqual([]);
  });

  it('does not delete the originals when it is undone', async () => {
    const newPhone = await importBackup();

    await newPhone.placeImport.undoImport();
    await linkDevice(newPhone, phone);

    expect(getPinNames(newPhone)).toEqual(['New flat', 'Old flat']);
  });
});
