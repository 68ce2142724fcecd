import useExternalActions from '../../hooks/useExternalActions';
import Button from '../ui/Button';
import ColumnRow from '../ui/ColumnRow';

/** A page's main action, `children`, beside Directions to `position`, which is left out when that is null. */
export default function ActionPair({ position, label, children }) {
  const { openDirections } = useExternalActions();
  if (!position) return children;
  return (
    <ColumnRow>
      {children}
      <Button variant="secondary" icon="navigate" label="Directions" onPress={() => openDirections(position, label)} />
    </ColumnRow>
  );
}
