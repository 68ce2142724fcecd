import { StyleSheet } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { getCalendarDate } from '../../functions/shared/cityTime';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import { createSpecialSchema } from '../../functions/shared/schemas/items';
import useItemForm from '../../hooks/useItemForm';
import { useSaveSpecial } from '../../hooks/useItemWrites';
import { changeSpecialKind, getSpecialFormValues, toSpecialFields } from '../../utils/specialForm';
import SpecialCard from '../business/SpecialCard';
import DateTimeField from '../ui/DateTimeField';
import FormTextField from '../ui/FormTextField';
import SegmentedControl from '../ui/SegmentedControl';
import ItemEditorFrame from './ItemEditorFrame';
import TimeRangeFields from './TimeRangeFields';
import WeekdayField from './WeekdayField';

const KIND_OPTIONS = [
  { value: 'happy_hour', label: 'Happy hour' },
  { value: 'daily', label: 'Daily' },
  { value: 'one_time', label: 'One time' },
];

export default function SpecialForm({ editor }) {
  const { business, item } = editor;
  const { timezone } = business;
  const nowMs = useNowMs();
  const saveMutation = useSaveSpecial(editor);
  const form = useItemForm(createSpecialSchema({ nowMs, timezone }), getSpecialFormValues(item, nowMs, timezone));
  const { control, values, errors, changeValues } = form;

  const previewSpecial = {
    ...toSpecialFields(values),
    title: values.title.trim() || 'Your special',
    deal: values.deal.trim() || 'Your deal goes here',
    soldOutDate: item?.soldOutDate,
  };

  return (
    <ItemEditorFrame
      editor={editor}
      form={form}
      saveMutation={saveMutation}
      preview={<SpecialCard special={previewSpecial} business={business} />}
    >
      <SegmentedControl
        label="Kind of special"
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={(kind) => changeValues(changeSpecialKind(values, kind))}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Taco Tuesday"
        characterLimit={MAX_TEXT_LENGTH.specialTitle}
        selectTextOnFocus={!item}
      />
      <FormTextField
        control={control}
        name="deal"
        label="Deal"
        placeholder="$1 oysters, $4 local drafts"
        characterLimit={MAX_TEXT_LENGTH.deal}
        multiline
        inputStyle={styles.deal}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      {values.kind === 'one_time' ? (
        <DateTimeField
          mode="date"
          label="Date"
          value={values.date}
          minDate={getCalendarDate(nowMs, timezone)}
          onChange={(date) => changeValues({ date })}
        />
      ) : (
        <WeekdayField value={values.days} error={errors.days} onChange={(days) => changeValues({ days })} />
      )}
      <TimeRangeFields form={form} hint={values.start === values.end && 'Runs for 24 hours'} />
    </ItemEditorFrame>
  );
}

const styles = StyleSheet.create({
  deal: { minHeight: 68 },
});
