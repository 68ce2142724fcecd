import { SPECIAL_ICON } from '../../constants/categories';
import { useNowMs } from '../../contexts/ClockContext';
import { useReport } from '../../hooks/useReport';
import { splitSpecials } from '../../utils/businessPage';
import ExpandableList from '../ui/ExpandableList';
import Section from '../ui/Section';
import EmptySectionCard from './EmptySectionCard';
import SpecialCard from './SpecialCard';

export default function SpecialsSections({ business }) {
  const nowMs = useNowMs();
  const openReport = useReport();
  const { today, later } = splitSpecials(business, nowMs);

  function renderSpecial(special) {
    const report = { businessId: business.id, targetType: 'special', targetId: special.id, reason: 'wrong_info' };
    return <SpecialCard key={special.id} special={special} business={business} onReport={() => openReport(report)} />;
  }

  if (today.length + later.length === 0) {
    return (
      <Section title="Specials">
        <EmptySectionCard icon={SPECIAL_ICON} title="No specials posted" />
      </Section>
    );
  }
  return (
    <>
      {today.length > 0 && <Section title="Today’s specials">{today.map(renderSpecial)}</Section>}
      {later.length > 0 && (
        <Section title={today.length > 0 ? 'More specials' : 'Upcoming specials'}>
          <ExpandableList items={later} initialCount={2} noun="specials" renderItem={renderSpecial} />
        </Section>
      )}
    </>
  );
}
