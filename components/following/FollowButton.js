import { useFollowToggle } from '../../hooks/useFollows';
import ToggleButton from '../ui/ToggleButton';

export default function FollowButton({ business, variant, style }) {
  const state = useFollowToggle(business.id);
  return (
    <ToggleButton state={state} offLabel="Follow" onLabel="Following" icon="heart" variant={variant} style={style} />
  );
}
