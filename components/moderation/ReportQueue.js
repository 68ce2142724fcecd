import { MAX_QUEUE_LENGTH } from '../../constants/moderation';
import ModerationList from './ModerationList';
import ReportCard from './ReportCard';

const EMPTY_STATE = {
  icon: 'flag',
  title: 'No open reports',
  message: 'When a member reports something, it appears here.',
};

export default function ReportQueue({ query }) {
  return (
    <ModerationList
      query={query}
      emptyState={EMPTY_STATE}
      limitNotice={query.data?.length === MAX_QUEUE_LENGTH && 'Newer reports appear as you handle these.'}
    >
      {(reports) => reports.map((report) => <ReportCard key={report.id} report={report} />)}
    </ModerationList>
  );
}
