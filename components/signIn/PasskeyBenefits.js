import { View } from 'react-native';
import ListRow from '../ui/ListRow';

export default function PasskeyBenefits() {
  return (
    <View>
      <ListRow icon="finger-print" title="One touch" subtitle="Use your face, fingerprint or screen lock" />
      <ListRow icon="shield-checkmark" title="Private" subtitle="Your face and fingerprint never reach us" />
      <ListRow icon="mail" title="Never locked out" subtitle="An e-mail code still works on any phone" />
    </View>
  );
}
