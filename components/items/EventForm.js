import { EVENT_TYPE_ICONS, POPUP_ICON } from '../../constants/categories';
import { useNowMs } from '../../contexts/ClockContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { isMobileBusiness } from '../../functions/shared/businesses';
import { getServiceDate } from '../../functions/shared/cityTime';
import { EVENT_TYPES } from '../../functions/shared/enums';
import { EVENT_TYPE_LABELS } from '../../functions/shared/labels';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import { resolvePhotoUrl } from '../../functions/shared/photoUrls';
import { createEventSchema } from '../../functions/shared/schemas/items';
import useItemForm from '../../hooks/useItemForm';
import { useSaveEvent } from '../../hooks/useItemWrites';
import { buildPreviewEvent, getEventFormValues } from '../../utils/eventForm';
import EventRow from '../business/EventRow';
import PhotoField from '../photos/PhotoField';
import Card from '../ui/Card';
import ChipGroup from '../ui/ChipGroup';
import Field from '../ui/Field';
import FormTextField from '../ui/FormTextField';
import SwitchRow from '../ui/SwitchRow';
import EventScheduleFields from './EventScheduleFields';
import ItemEditorFrame from './ItemEditorFrame';
import LocationFields from './LocationFields';
import RepeatFields from './RepeatFields';

const TYPE_OPTIONS = EVENT_TYPES.map((type) => ({
  value: type,
  label: type === 'other' ? 'Other' : EVENT_TYPE_LABELS[type],
  icon: EVENT_TYPE_ICONS[type],
}));

export default function EventForm({ editor }) {
  const { business, city, item, maxWeekCount } = editor;
  const { timezone } = business;
  const { config, createId } = useDependencies();
  const nowMs = useNowMs();
  const saveMutation = useSaveEvent(editor);
  const form = useItemForm(
    createEventSchema({ nowMs, timezone, maxWeekCount }),
    getEventFormValues(item, nowMs, timezone),
  );
  const { control, values, errors, changeValues } = form;
  const { photo } = values;

  return (
    <ItemEditorFrame
      editor={editor}
      form={form}
      saveMutation={saveMutation}
      preview={<EventRow event={buildPreviewEvent(values, item, timezone)} business={business} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Brass band on the patio"
        characterLimit={MAX_TEXT_LENGTH.eventTitle}
        returnKeyType="done"
      />
      <Field label="Type" error={errors.type}>
        <ChipGroup options={TYPE_OPTIONS} selectedValues={[values.type]} onToggle={(type) => changeValues({ type })} />
      </Field>
      <EventScheduleFields form={form} minDate={getServiceDate(nowMs, timezone)} timezone={timezone} />
      <RepeatFields form={form} editor={editor} startDate={values.startDate} maxWeekCount={maxWeekCount} />
      <FormTextField
        control={control}
        name="cover"
        label="Cover ($)"
        placeholder="Optional"
        hint="Enter 0 if it’s free"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Who’s playing, what to expect, age limits"
        characterLimit={MAX_TEXT_LENGTH.eventDescription}
        multiline
      />
      <PhotoField
        label="Photo"
        uri={photo?.path ? resolvePhotoUrl(config.webBaseUrl, photo.path) : photo?.uri}
        onChange={(pickedPhoto) => changeValues({ photo: pickedPhoto && { ...pickedPhoto, id: createId() } })}
      />
      <Card isList>
        <SwitchRow
          icon={POPUP_ICON}
          title="Somewhere else"
          subtitle={
            isMobileBusiness(business)
              ? 'Needed unless it’s during one of your stops'
              : `Not at ${business.address ?? 'your address'}`
          }
          value={values.isOffsite}
          onChange={(isOffsite) => changeValues({ isOffsite })}
        />
      </Card>
      {values.isOffsite && <LocationFields form={form} city={city} />}
    </ItemEditorFrame>
  );
}
