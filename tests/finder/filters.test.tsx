import { screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';

import { advanceTime, BORDER_LOCATION, pressButton } from '@/tests/support';

import {
  countLocationsOnMap,
  getListedNames,
  getMapProps,
  launchFinder,
  matchCoordinates,
  pressChip,
  submitSearch,
} from './support';

const ONLY_NEW_YORK_OPEN = new Date('2027-01-11T15:00:00Z');
const MINUTE_BEFORE_NEW_YORK_CLOSES = new Date('2027-01-11T22:59:00Z');

describe('Border only', () => {
  it('fits the camera to the border locations when none is in view', async () => {
    await launchFinder();
    await submitSearch('10001');

    await pressChip('Border only');

    expect(getMapProps().cameraTarget).toEqual(matchCoordinates(BORDER_LOCATION));
  });

  it('keeps the camera when a border location is in view', async () => {
    await launchFinder();
    await submitSearch('V6B');
    const { cameraTarget } = getMapProps();

    await pressChip('Border only');

    expect(getMapProps().cameraTarget).toBe(cameraTarget);
  });

  it('lists border locations beyond 50 km', async () => {
    await launchFinder();
    await submitSearch('M5V');
    await pressButton('Show list');

    await pressChip('Border only');

    expect(getListedNames()).toEqual(['Tyee Parcel Stop']);
  });
});

describe('Open now', () => {
  it('lists only open locations', async () => {
    jest.setSystemTime(ONLY_NEW_YORK_OPEN);
    await launchFinder();
    await pressButton('Show list');

    await pressChip('Open now');

    expect(getListedNames()).toEqual(['Chelsea Print & Copy']);
  });

  it('removes a pin when its location closes', async () => {
    jest.setSystemTime(MINUTE_BEFORE_NEW_YORK_CLOSES);
    await launchFinder();
    await pressChip('Open now');
    expect(countLocationsOnMap()).toBe(2);

    await advanceTime(60_000);

    expect(countLocationsOnMap()).toBe(1);
  });

  it('builds no cluster index on a clock tick that changes nothing', async () => {
    await launchFinder();
    await pressChip('Open now');
    const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

    await advanceTime(60_000);

    expect(loadIndex).not.toHaveBeenCalled();
  });
});

describe('both filters', () => {
  async function launchWithBothFilters() {
    jest.setSystemTime(ONLY_NEW_YORK_OPEN);
    await launchFinder();
    await pressChip('Border only');
    await pressChip('Open now');
  }

  it('combine', async () => {
    await launchWithBothFilters();

    expect(screen.getByText('No border locations are open right now.')).toBeOnTheScreen();
  });

  it('are cleared by All', async () => {
    await launchWithBothFilters();

    await pressChip('All');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('All');
  });

  it('are cleared from the empty list', async () => {
    await launchWithBothFilters();
    await pressButton('Show list');

    await pressButton('Clear filters');

    expect(getListedNames()).toHaveLength(2);
  });
});
