import useExternalActions from '../../hooks/useExternalActions';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

/** A ListRow that opens an `https:` link, and shows the host that it leads to. */
export default function LinkRow({ url, ...rowProps }) {
  const { openLink } = useExternalActions();
  const host = url
    .split(/[/\\?#]/)[2]
    .split('@')
    .at(-1);
  return (
    <ListRow
      role="link"
      subtitle={host.replace(/^www\./, '')}
      accessory={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={() => openLink(url)}
      {...rowProps}
    />
  );
}
