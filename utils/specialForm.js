import { getCalendarDate } from '../functions/shared/cityTime';
import { SPECIAL_KIND_LABELS } from '../functions/shared/labels';

const NEW_SPECIAL = {
  title: SPECIAL_KIND_LABELS.happy_hour,
  deal: '',
  kind: 'happy_hour',
  days: [1, 2, 3, 4, 5],
  start: '16:00',
  end: '19:00',
};

/** The form holds both `days` and `date`, so that switching the kind loses neither. */
export function getSpecialFormValues(special, nowMs, timezone) {
  const { title, deal, kind, days, date, start, end } = special ?? NEW_SPECIAL;
  return { title, deal, kind, days, date: date ?? getCalendarDate(nowMs, timezone), start, end };
}

/** Returns the form changes for a new `kind`. A title that only names the kind follows it. */
export function changeSpecialKind(values, kind) {
  const hasDefaultTitle = values.title === SPECIAL_KIND_LABELS[values.kind];
  return { kind, title: hasDefaultTitle ? SPECIAL_KIND_LABELS[kind] : values.title };
}

export function toSpecialFields({ title, deal, kind, days, date, start, end }) {
  const isOneTime = kind === 'one_time';
  return { title, deal, kind, days: isOneTime ? [] : days, date: isOneTime ? date : null, start, end };
}
