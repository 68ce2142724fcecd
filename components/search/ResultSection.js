import Card from '../ui/Card';
import ExpandableList from '../ui/ExpandableList';
import Section from '../ui/Section';

/** Renders nothing without `items`. Remaining props go to ExpandableList. */
export default function ResultSection({ title, items, ...listProps }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Card isList>
        <ExpandableList items={items} noun={title.toLowerCase()} {...listProps} />
      </Card>
    </Section>
  );
}
