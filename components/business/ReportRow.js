import { useReport } from '../../hooks/useReport';
import ListRow from '../ui/ListRow';

/** A ListRow that opens the report sheet. `report` holds the parameters of `openReport`. */
export default function ReportRow({ title, subtitle, report }) {
  const openReport = useReport();
  return (
    <ListRow icon="flag" title={title} aria-label={title} subtitle={subtitle} onPress={() => openReport(report)} />
  );
}
