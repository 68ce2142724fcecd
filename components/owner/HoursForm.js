import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { MONDAY_FIRST_DAYS } from '../../functions/shared/formatting';
import { WEEKDAY_LABELS } from '../../functions/shared/labels';
import { hoursFormSchema } from '../../functions/shared/schemas/business';
import { useSaveHours } from '../../hooks/useBusinessWrites';
import { listLastCustomPeriods, setDayPeriods, toFormDays, toHours } from '../../utils/hoursForm';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import BusinessEditorFrame from './BusinessEditorFrame';
import CopyHoursDialog from './CopyHoursDialog';
import DayHoursFields from './DayHoursFields';
import DayHoursRow from './DayHoursRow';

export default function HoursForm({ business }) {
  const mutation = useSaveHours(business.id);
  const form = useForm({
    resolver: zodResolver(hoursFormSchema),
    defaultValues: { days: toFormDays(business.hours) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'days' });
  const [expandedDay, setExpandedDay] = useState(business.hours.length > 0 ? null : MONDAY_FIRST_DAYS[0]);
  const [isCopying, setIsCopying] = useState(false);
  const days = field.value;
  const hours = toHours(days);
  const [lastCustomPeriodsByDay, setLastCustomPeriodsByDay] = useState(() => listLastCustomPeriods(days));

  function changePeriods(weekdays, periods) {
    const newDays = setDayPeriods(days, weekdays, periods);
    field.onChange(newDays);
    setLastCustomPeriodsByDay(listLastCustomPeriods(newDays, lastCustomPeriodsByDay));
  }

  function copyExpandedDay(targetDays) {
    changePeriods(targetDays, days[expandedDay].periods);
    setIsCopying(false);
    setExpandedDay(null);
  }

  return (
    <BusinessEditorFrame title="Hours" business={business} draftFields={{ hours }} form={form} mutation={mutation}>
      <Card isList>
        {MONDAY_FIRST_DAYS.map((day, index) => (
          <DayHoursRow
            key={day}
            dayLabel={WEEKDAY_LABELS[day]}
            periods={days[day].periods}
            error={fieldState.error?.[day]?.periods?.message}
            hasDivider={index > 0}
            isExpanded={day === expandedDay}
            onToggle={() => setExpandedDay(day === expandedDay ? null : day)}
          >
            <DayHoursFields
              dayLabel={WEEKDAY_LABELS[day]}
              periods={days[day].periods}
              lastCustomPeriods={lastCustomPeriodsByDay[day]}
              onChange={(periods) => changePeriods([day], periods)}
              onCopy={() => setIsCopying(true)}
            />
          </DayHoursRow>
        ))}
      </Card>
      <AppText variant="detail" color="textMuted">
        {hours.length > 0
          ? 'Open past midnight? Set those hours on the day you open.'
          : 'With every day closed, your page says that your hours aren’t listed.'}
      </AppText>
      {isCopying && (
        <CopyHoursDialog sourceDay={expandedDay} onCopy={copyExpandedDay} onDismiss={() => setIsCopying(false)} />
      )}
    </BusinessEditorFrame>
  );
}
