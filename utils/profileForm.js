import { isMobileBusiness } from '../functions/shared/businesses';

function getFormLocation(business) {
  if (isMobileBusiness(business)) return null;
  return { lat: business.lat, lng: business.lng, label: business.address ?? `Pinned in ${business.neighborhood}` };
}

export function toProfileForm(business) {
  const { name, category, tags, phone, website } = business;
  return {
    name,
    category,
    tags,
    newTags: '',
    phone: phone ?? '',
    website: website ?? '',
    location: getFormLocation(business),
  };
}

/** Whether saving `profile` changes the location fields of `business`, which only the server can write. */
export function hasLocationChange(business, profile) {
  const savedLocation = getFormLocation(business);
  return (
    isMobileBusiness(profile) !== isMobileBusiness(business) ||
    ['lat', 'lng', 'label'].some((field) => profile.location?.[field] !== savedLocation?.[field])
  );
}
