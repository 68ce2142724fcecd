import { isBusinessLive } from '../../shared/businesses.js';
import { summarizeTarget } from '../../shared/moderation.js';
import { rebuildUpcomingItems } from '../items/upcomingItems.js';
import { buildEndLiveFields } from '../live/endLive.js';
import { removeOwner } from '../owners/removeOwner.js';
import { buildLogEntry, getLogEntryRef, identifyModerator, readUserName } from './moderationLog.js';
import { readTarget } from './targets.js';
import { setTargetHidden } from './visibility.js';

function endBroadcast({ firestore, clock }, transaction, { business }) {
  const nowMs = clock.getNowMs();
  if (isBusinessLive(business, nowMs)) {
    transaction.update(firestore.doc(`businesses/${business.id}`), buildEndLiveFields(nowMs));
  }
}

function closeReport({ firestore }, transaction, { target }) {
  transaction.update(firestore.doc(`reports/${target.id}`), { status: 'resolved' });
}

// `apply` commits with the log entry. `finish` follows the commit, and runs again on a retry.
const ACTIONS = {
  hide: { apply: setTargetHidden, finish: refreshMapItems, shouldResolveReports: true },
  unhide: { apply: setTargetHidden, finish: refreshMapItems },
  end_broadcast: { apply: endBroadcast, shouldResolveReports: true },
  revoke_owner: { finish: revokeOwner },
  close_report: { apply: closeReport },
};

// The item triggers would do this too, but only after the moderator has been told that it is done.
function refreshMapItems(dependencies, { businessId }) {
  return rebuildUpcomingItems(dependencies, businessId);
}

function revokeOwner(dependencies, { businessId, targetId }) {
  return removeOwner(dependencies, { businessId, userId: targetId });
}

function queryOpenReports(firestore, { targetType, targetId }) {
  return firestore
    .collection('reports')
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId)
    .where('status', '==', 'open');
}

function describeTarget(dependencies, { targetType, targetId }, target) {
  if (targetType === 'owner') return readUserName(dependencies, targetId);
  return targetType === 'report' ? target.targetSummary : summarizeTarget(targetType, target);
}

/** Performs `input.action` and logs it. The log entry's ID is `requestId`, which makes a retry harmless. */
export async function moderate(dependencies, { input, userId }) {
  const { firestore } = dependencies;
  const { apply, finish, shouldResolveReports } = ACTIONS[input.action];
  const moderator = await identifyModerator(dependencies, userId);

  await firestore.runTransaction(async (transaction) => {
    const entryRef = getLogEntryRef(firestore, input.requestId);
    if ((await transaction.get(entryRef)).exists) return;

    const { business, target } = await readTarget(firestore, input, transaction);
    const targetSummary = await describeTarget(dependencies, input, target);
    const reports = shouldResolveReports ? (await transaction.get(queryOpenReports(firestore, input))).docs : [];
    const change = { reason: null, ...input, business, target, targetSummary };

    await apply?.(dependencies, transaction, change);
    for (const report of reports) transaction.update(report.ref, { status: 'resolved' });
    transaction.create(entryRef, buildLogEntry(moderator, change));
  });
  await finish?.(dependencies, input);
  return {};
}
