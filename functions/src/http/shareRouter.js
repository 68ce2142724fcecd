import { Router } from 'express';
import { idSchema } from '../../shared/schemas/fields.js';
import { readModel } from '../core/access.js';
import { sendPage } from './page.js';
import { UNAVAILABLE_PAGE, buildBusinessPage, buildEventPage } from './sharePages.js';

// No cache may keep a page, because hidden content has to leave at once.
function sendSharePage(response, page) {
  sendPage(response.status(page ? 200 : 404).set('Cache-Control', 'no-cache'), page ?? UNAVAILABLE_PAGE);
}

export function createShareRouter({ firestore, clock, getConfig }) {
  const getContext = () => ({ webBaseUrl: getConfig().webBaseUrl, nowMs: clock.getNowMs() });

  async function readVisibleModel(collectionName, id) {
    if (!idSchema.safeParse(id).success) return null;
    const model = await readModel(firestore.collection(collectionName).doc(id));
    return model?.hidden ? null : model;
  }

  return Router()
    .get('/business/:businessId', async (request, response) => {
      const business = await readVisibleModel('businesses', request.params.businessId);
      sendSharePage(response, business && buildBusinessPage(business, getContext()));
    })
    .get('/event/:eventId', async (request, response) => {
      const event = await readVisibleModel('events', request.params.eventId);
      const business = event && (await readVisibleModel('businesses', event.businessId));
      sendSharePage(response, business && buildEventPage(event, business, getContext()));
    });
}
