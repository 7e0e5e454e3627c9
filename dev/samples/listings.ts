import { getRef } from '../../functions/src/shared/database';
import { addToDate, getToday } from '../../models/dates';

const PLACES = [
  { countryCode: 'CA', currency: 'CAD', timeZone: 'America/Toronto', city: 'Toronto', secondCity: 'Ottawa' },
  { countryCode: 'DE', currency: 'EUR', timeZone: 'Europe/Berlin', city: 'Berlin', secondCity: 'Leipzig' },
  {
    countryCode: 'GB',
    currency: 'GBP',
    timeZone: 'Europe/London',
    city: 'Manchester',
    secondCity: 'Glasgow',
  },
  {
    countryCode: 'US',
    currency: 'USD',
    timeZone: 'America/New_York',
    city: 'Philadelphia',
    secondCity: 'Atlanta',
  },
  {
    countryCode: 'AU',
    currency: 'AUD',
    timeZone: 'Australia/Sydney',
    city: 'Sydney',
    secondCity: 'Newcastle',
  },
  { countryCode: 'FR', currency: 'EUR', timeZone: 'Europe/Paris', city: 'Lyon', secondCity: 'Nantes' },
];

export async function addListings(ownerId: string): Promise<void> {
  for (const { countryCode, currency, timeZone, city, secondCity } of PLACES) {
    const shared = { countryCode, timeZone, ownerId, status: 'open', createdAt: new Date() };
    await getRef(`jobs/sample-${countryCode}-baker`).set({
      ...shared,
      city,
      title: 'Bakery assistant',
      employer: `Sample Bakery ${city}`,
      type: 'part',
      description:
        'Shape and bake bread on four mornings a week. We train you, and you need only basic language skills.',
      closesAt: addToDate(getToday(), 2, 'months'),
    });
    await getRef(`jobs/sample-${countryCode}-warehouse`).set({
      ...shared,
      city: secondCity,
      title: 'Warehouse team member',
      employer: `Sample Logistics ${secondCity}`,
      type: 'full',
      description:
        'Pick and pack orders on day shifts in a team that speaks nine languages. You need the right to work.',
      closesAt: addToDate(getToday(), 4, 'months'),
    });

    const stay = { ...shared, currency, photos: [], thumbnail: null };
    await getRef(`stays/sample-${countryCode}-room`).set({
      ...stay,
      city,
      title: `Quiet room in ${city}`,
      nightlyPrice: '45',
      capacity: 2,
      rules: 'No smoking. Quiet after 10 pm. The kitchen is shared.',
    });
    await getRef(`stays/sample-${countryCode}-flat`).set({
      ...stay,
      city: secondCity,
      title: `Family flat in ${secondCity}`,
      nightlyPrice: '82.5',
      capacity: 5,
      rules: 'Children are welcome. No pets. Check in after 3 pm.',
    });
  }
}
