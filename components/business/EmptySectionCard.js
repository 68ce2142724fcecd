import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

export default function EmptySectionCard({ icon, title, subtitle }) {
  return (
    <Card isList>
      <ListRow icon={icon} iconColor="textMuted" title={title} titleColor="textMuted" subtitle={subtitle} />
    </Card>
  );
}
