import { formatRejection } from './locatedRows.js';
import { writeAddressFile, writeCityDocument, writeListings } from './writeCity.js';

const PROGRESS_INTERVAL_COUNT = 500;

const OMISSION_CAUSES = {
  opening_hours: 'hours that are ambiguous or not weekly',
  website: 'a website that is not an https link',
  phone: 'an invalid phone number',
};

/** Prints the rejected rows and the totals of a `readCityDirectory` result. */
export function printCityData({ city, venueRowCount, listings, addresses, rejections }) {
  for (const rejection of rejections) console.warn(`Rejected ${formatRejection(rejection)}`);
  console.log(`${city.name} (${city.id}, ${city.timezone})`);
  console.log(`  Neighborhoods: ${new Set(city.neighborhoods.map(({ name }) => name)).size}`);
  console.log(`  Listings: ${listings.length}, after merging ${venueRowCount - listings.length} duplicate rows`);
  console.log(`  Listings with hours: ${listings.filter(({ fields }) => fields.hours.length > 0).length}`);
  for (const [column, cause] of Object.entries(OMISSION_CAUSES)) {
    const omissionCount = listings.filter(({ omittedColumns }) => omittedColumns.includes(column)).length;
    if (omissionCount > 0) console.log(`  Listings imported without ${cause}: ${omissionCount}`);
  }
  console.log(`  Addresses: ${addresses?.length ?? 'no addresses.csv'}`);
  console.log(`  Rejected rows: ${rejections.length}`);
}

/** Writes a `readCityDirectory` result and prints the progress. Resolves to the counts of `writeListings`. */
export async function writeCityData(firestore, cityData, addressDirectory) {
  const { city, listings, addresses } = cityData;
  const credits = await writeCityDocument(firestore, cityData);
  console.log(`  Credits: ${credits.join(' | ') || 'none. Add "credits" to city.json, or pass --credit.'}`);

  const counts = await writeListings(firestore, cityData, (completedCount) => {
    if (completedCount % PROGRESS_INTERVAL_COUNT === 0)
      console.log(`  ${completedCount} of ${listings.length} listings`);
  });
  console.log(`  Created ${counts.created}, updated ${counts.updated}, unchanged ${counts.unchanged}.`);
  console.log(`  Skipped ${counts.claimed} claimed and ${counts.hidden} hidden listings.`);
  if (counts.conflicting > 0) console.warn(`  Skipped ${counts.conflicting} that changed meanwhile. Run this again.`);

  if (addresses) console.log(`  Address index: ${await writeAddressFile(addressDirectory, city.id, addresses)}`);
  return counts;
}
