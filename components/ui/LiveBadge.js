import Badge from './Badge';

export default function LiveBadge({ style }) {
  return <Badge label="LIVE" color="onBrand" backgroundColor="liveBadge" style={style} />;
}
