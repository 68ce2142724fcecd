import { ITEM_COLLECTION_DETAILS } from '../constants/itemCollections';
import { useDependencies } from '../contexts/DependenciesContext';
import { formatCount } from '../functions/shared/formatting';
import { writeItems } from '../services/itemWriteService';
import { uploadEventPhoto } from '../services/photoService';
import { toEventDraft } from '../utils/eventForm';
import { playSuccessHaptic } from '../utils/haptics';
import { planCurrentPopup, toPopupDraft } from '../utils/popupForm';
import { toSpecialFields } from '../utils/specialForm';
import { planSeriesSave } from '../utils/weeklySeries';
import useStableId from './useStableId';
import useToast from './useToast';
import useWrite from './useWrite';

// The editors' mutations. `editor` comes from ItemEditorLoader, and `values` is the output of a form's schema.

/** `buildPlan(firebase, variables, draftId)` resolves to the plan to commit. */
function usePlanWrite({ business, collectionName }, buildPlan, getSuccessMessage) {
  const draftId = useStableId();
  const showToast = useToast();
  return useWrite(
    async (firebase, variables) =>
      writeItems(firebase, business, collectionName, await buildPlan(firebase, variables, draftId)),
    {
      onSuccess(result, variables) {
        playSuccessHaptic();
        showToast(getSuccessMessage(variables));
      },
    },
  );
}

function formatSaveMessage({ collectionName, item }, { weekCount = 1 }) {
  const { name } = ITEM_COLLECTION_DETAILS[collectionName];
  if (weekCount > 1) return `${name} posted for ${weekCount} weeks`;
  return item ? 'Changes saved' : `${name} posted`;
}

function planDraftSave(editor, draft, draftId) {
  return planSeriesSave(draft, { ...editor, draftId, timezone: editor.business.timezone });
}

export function useSaveSpecial(editor) {
  function buildPlan(firebase, values, draftId) {
    const special = { ...toSpecialFields(values), id: editor.item?.id ?? draftId, isConfirmed: true };
    return editor.item ? { updates: [special] } : { creates: [special] };
  }
  return usePlanWrite(editor, buildPlan, (values) => formatSaveMessage(editor, values));
}

export function useSaveEvent(editor) {
  async function buildPlan(firebase, values, draftId) {
    const { photo } = values;
    if (photo?.base64) {
      await uploadEventPhoto(firebase, { businessId: editor.business.id, photoId: photo.id, base64: photo.base64 });
    }
    return planDraftSave(editor, toEventDraft(values), draftId);
  }
  return usePlanWrite(editor, buildPlan, (values) => formatSaveMessage(editor, values));
}

export function useSavePopup(editor) {
  return usePlanWrite(
    editor,
    (firebase, values, draftId) => planDraftSave(editor, toPopupDraft(values), draftId),
    (values) => formatSaveMessage(editor, values),
  );
}

export function useSaveCurrentPopup(business, activePopup) {
  const { clock } = useDependencies();
  return usePlanWrite(
    { business, collectionName: 'popups' },
    (firebase, values, draftId) => planCurrentPopup(values, { activePopup, draftId, nowMs: clock.getNowMs() }),
    () => (activePopup ? 'Your pin has moved' : 'You’re on the map'),
  );
}

/** The mutation takes the items to delete. */
export function useDeleteItems(editor) {
  const { name, noun } = ITEM_COLLECTION_DETAILS[editor.collectionName];
  return usePlanWrite(
    editor,
    (firebase, items) => ({ deleteIds: items.map(({ id }) => id) }),
    (items) => (items.length > 1 ? `${formatCount(items.length, noun)} deleted` : `${name} deleted`),
  );
}
