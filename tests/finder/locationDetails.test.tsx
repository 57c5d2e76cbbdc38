import { screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { BORDER_LOCATION, createServer, launchApp, pressButton } from '@/tests/support';

import { launchFinder } from './support';

const DETAILS_URL = '/location/tyee';

function launchAsShopper() {
  return launchFinder({ url: DETAILS_URL, user: { name: 'Maya Tremblay', customerId: 'K7M2Q9XD', country: 'CA' } });
}

it.each([
  ['chelsea', 'Standard'],
  ['tyee', 'Border location'],
])('names the type of %s', async (locationId, expectedType) => {
  await launchFinder({ url: `/location/${locationId}` });

  expect(screen.getByText(expectedType)).toBeOnTheScreen();
});

describe('hours', () => {
  it('names the time zone', async () => {
    await launchFinder({ url: DETAILS_URL });

    expect(screen.getByRole('heading', { name: 'Hours · Pacific Time' })).toBeOnTheScreen();
  });

  it('lists upcoming closed dates', async () => {
    await launchFinder({ url: DETAILS_URL, locations: [{ ...BORDER_LOCATION, closedDates: ['2027-07-05'] }] });

    expect(screen.getByText('Mon, Jul 5')).toBeOnTheScreen();
  });
});

describe('shipping address', () => {
  it('is copied whole', async () => {
    await launchAsShopper();

    await pressButton('Copy shipping address');

    expect(setStringAsync).toHaveBeenCalledWith(
      'Maya Tremblay\nc/o Tyee Parcel Stop\n#K7M2Q9XD\n480 Tyee Dr\nPoint Roberts, WA 98281\nUSA',
    );
  });

  it('is copied one field at a time', async () => {
    await launchAsShopper();
    await pressButton('Copy one field at a time');

    await pressButton(/^Copy Last name/);

    expect(setStringAsync).toHaveBeenCalledWith('Tremblay K7M2Q9XD');
  });

  it('marks a field that could not be copied', async () => {
    await launchAsShopper();
    await pressButton('Copy one field at a time');
    jest.mocked(setStringAsync).mockResolvedValueOnce(false);

    await pressButton(/^Copy City/);

    expect(screen.getByText('Not copied')).toBeOnTheScreen();
  });

  it('marks the field that was copied last', async () => {
    await launchAsShopper();
    await pressButton('Copy one field at a time');

    await pressButton(/^Copy City/);

    expect(within(screen.getByRole('button', { name: /^Copy City/ })).getByText('Copied')).toBeOnTheScreen();
  });
});

describe('Call store', () => {
  it('dials the number', async () => {
    await launchFinder({ url: DETAILS_URL });

    await pressButton('Call store');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12125550142');
  });

  it('shows the number on a device that cannot call', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
    await launchFinder({ url: DETAILS_URL });

    await pressButton('Call store');

    expect(screen.getByText('Store phone: (212) 555-0142')).toBeOnTheScreen();
  });
});

it('says when the maps app does not open', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  await launchFinder({ url: DETAILS_URL });

  await pressButton('Directions');

  expect(screen.getByText('Couldn’t open your maps app.')).toBeOnTheScreen();
});

describe('Set as my default', () => {
  it('saves the default', async () => {
    const { server } = await launchAsShopper();

    await pressButton('Set as my default');

    expect(server.requests.at(-1)).toMatchObject({ route: 'PATCH /me', body: { defaultLocationId: 'tyee' } });
    expect(screen.getByRole('button', { name: 'Your default' })).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const { server } = await launchAsShopper();
    server.network = 'offline';

    await pressButton('Set as my default');

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});

describe('for a guest', () => {
  it('shows the store address without a shipping address', async () => {
    await launchFinder({ url: DETAILS_URL });

    expect(screen.getByText('480 Tyee Dr')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Copy shipping address' })).toBeNull();
  });

  it.each(['Sign in to ship here', 'Set as my default'])('opens sign-in from "%s"', async (buttonName) => {
    const { getPathname } = await launchFinder({ url: DETAILS_URL });

    await pressButton(buttonName);

    expect(getPathname()).toBe('/sign-in');
  });
});

describe('a deactivated location that holds a package', () => {
  async function launchDeactivatedLocation() {
    const location = { ...BORDER_LOCATION };
    const server = createServer({ locations: [location] });
    const account = server.createAccount();
    server.emitStaffEvent(server.createPackage(account), 'arrived');
    location.active = false;
    await launchApp(server, { account, url: DETAILS_URL });
  }

  it('says that it accepts no new packages', async () => {
    await launchDeactivatedLocation();

    expect(screen.getByText(/no longer accepts new packages/)).toBeOnTheScreen();
  });

  it('offers no way to ship there', async () => {
    await launchDeactivatedLocation();

    expect(screen.queryAllByRole('button', { name: /shipping address|ship here|default/ })).toEqual([]);
  });
});
