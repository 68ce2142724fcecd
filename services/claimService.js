import { collection, doc, getDoc, getDocsFromServer, query, where } from 'firebase/firestore';
import { geohashQueryBounds } from 'geofire-common';
import { toModel } from '../functions/shared/documents';
import { SIMILAR_LISTING_RADIUS_METERS } from '../functions/shared/similarListings';
import { subscribeToDocument, subscribeToQuery } from './listeners';
import { UPLOAD_TIMEOUT_MS } from './photoService';
import { applyTimeout, callFunction } from './requests';

export function subscribeToClaim(firebase, claimId, observer) {
  return subscribeToDocument(doc(firebase.firestore, 'claims', claimId), observer);
}

export function subscribeToOwnClaims(firebase, userId, observer) {
  return subscribeToQuery(query(collection(firebase.firestore, 'claims'), where('userId', '==', userId)), observer);
}

export function submitClaim(firebase, claim) {
  return callFunction(firebase, 'submitClaim', claim, { timeoutMs: UPLOAD_TIMEOUT_MS });
}

/** Resolves to the proof's JPEG as base64. */
export async function fetchProof(firebase, proofUrl) {
  const proof = await applyTimeout(getDoc(doc(firebase.firestore, proofUrl)));
  return proof.get('bytes').toBase64();
}

/** Resolves to the visible businesses within SIMILAR_LISTING_RADIUS_METERS of a position, and some beyond. */
export async function fetchNeighboringBusinesses(firebase, { cityId, lat, lng }) {
  const queries = geohashQueryBounds([lat, lng], SIMILAR_LISTING_RADIUS_METERS).map(([start, end]) =>
    query(
      collection(firebase.firestore, 'businesses'),
      where('cityId', '==', cityId),
      where('hidden', '==', false),
      where('geohash', '>=', start),
      where('geohash', '<', end),
    ),
  );
  const snapshots = await applyTimeout(Promise.all(queries.map((rangeQuery) => getDocsFromServer(rangeQuery))));
  return snapshots.flatMap(({ docs }) => docs.map(toModel));
}
