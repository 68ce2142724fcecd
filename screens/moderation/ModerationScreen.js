import { useState } from 'react';
import ClaimQueue from '../../components/moderation/ClaimQueue';
import HiddenContentList from '../../components/moderation/HiddenContentList';
import ModerationLog from '../../components/moderation/ModerationLog';
import ReportQueue from '../../components/moderation/ReportQueue';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { MAX_QUEUE_LENGTH } from '../../constants/moderation';
import { useOpenReports, usePendingClaims } from '../../hooks/useModeration';

function appendCount(label, rows = []) {
  if (rows.length === 0) return label;
  return `${label} (${rows.length}${rows.length === MAX_QUEUE_LENGTH ? '+' : ''})`;
}

export default function ModerationScreen({ navigation }) {
  const [selectedTab, setSelectedTab] = useState('claims');
  const claimsQuery = usePendingClaims();
  const reportsQuery = useOpenReports();
  const tabs = [
    { value: 'claims', label: appendCount('Claims', claimsQuery.data) },
    { value: 'reports', label: appendCount('Reports', reportsQuery.data) },
    { value: 'hidden', label: 'Hidden' },
    { value: 'log', label: 'Log' },
  ];

  return (
    <Screen
      title="Moderation"
      actions={
        <IconButton
          variant="translucent"
          icon="search"
          label="Find a business"
          onPress={() => navigation.navigate('ModerationSearch')}
        />
      }
    >
      <SegmentedControl label="Section" options={tabs} value={selectedTab} onChange={setSelectedTab} />
      {selectedTab === 'claims' && <ClaimQueue query={claimsQuery} />}
      {selectedTab === 'reports' && <ReportQueue query={reportsQuery} />}
      {selectedTab === 'hidden' && <HiddenContentList />}
      {selectedTab === 'log' && <ModerationLog />}
    </Screen>
  );
}
