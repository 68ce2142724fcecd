import { CATEGORY_STYLES } from '../../constants/categories';
import { BUSINESS_CATEGORIES } from '../../functions/shared/enums';
import { CATEGORY_LABELS } from '../../functions/shared/labels';
import ChipGroup from '../ui/ChipGroup';
import Field from '../ui/Field';

const OPTIONS = BUSINESS_CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  icon: CATEGORY_STYLES[category].icon,
}));

export default function CategoryField({ value, onChange, ...fieldProps }) {
  return (
    <Field label="Category" {...fieldProps}>
      <ChipGroup options={OPTIONS} selectedValues={[value]} onToggle={onChange} />
    </Field>
  );
}
