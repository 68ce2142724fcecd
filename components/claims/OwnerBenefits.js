import { CATEGORY_STYLES, LIVE_ICON, SPECIAL_ICON } from '../../constants/categories';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

export default function OwnerBenefits() {
  return (
    <Section title="Free, and ready for tonight">
      <Card isList>
        <ListRow
          icon={SPECIAL_ICON}
          iconColor="warning"
          title="Post specials and events"
          subtitle="They show on the map while they’re on."
        />
        <ListRow
          icon={LIVE_ICON}
          iconColor="error"
          title="Go Live"
          subtitle="Light up your pin and alert people nearby."
        />
        <ListRow
          icon={CATEGORY_STYLES.food_truck.icon}
          iconColor="success"
          title="Keep your page right"
          subtitle="Hours, menu, photos and where you’re parked."
        />
      </Card>
    </Section>
  );
}
