import { Linking } from 'react-native';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';

const STATUS_COLORS = { granted: 'success', denied: 'warning', undetermined: 'link' };

/**
 * The status of a system permission, with a subtitle for each status in `subtitles`. The system
 * prompts only once, so after that the row opens Settings.
 */
export default function PermissionRow({ icon, title, subtitles, permission, requestPermission }) {
  const canPrompt = permission === 'undetermined';
  return (
    <ListRow
      icon={icon}
      iconColor={STATUS_COLORS[permission]}
      title={title}
      subtitle={subtitles[permission]}
      onPress={() => (canPrompt ? requestPermission() : Linking.openSettings())}
      accessory={
        <AppText variant="label" color="link">
          {canPrompt ? 'Turn on' : 'Settings'}
        </AppText>
      }
    />
  );
}
