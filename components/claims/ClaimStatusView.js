import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { CLAIM_STATUSES } from '../../utils/claims';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Screen from '../ui/Screen';
import ClaimProgress from './ClaimProgress';
import ListingRow from './ListingRow';

function getContent(claim, navigation) {
  const { businessId } = claim;
  const resubmitClaim = () =>
    navigation.replace(claim.listing.isNew ? 'NewListing' : 'Claim', { businessId, previousClaim: claim });
  return {
    pending: {
      headline: 'We’re reviewing your claim',
      message: 'You don’t need to wait here. Check on it any time from your Profile.',
      action: { label: 'Done', variant: 'secondary', onPress: () => navigation.popToTop() },
    },
    approved: {
      headline: 'It’s all yours',
      message: 'Add your hours and a special, and people nearby will see you tonight.',
      action: { label: 'Open your dashboard', onPress: () => navigation.replace('Dashboard', { businessId }) },
    },
    rejected: {
      headline: 'We couldn’t approve this claim',
      message: claim.reason,
      action: { label: 'Fix and resubmit', icon: 'refresh', onPress: resubmitClaim },
    },
  }[claim.status];
}

/** The whole screen for `claim`. `banner` goes above its content. */
export default function ClaimStatusView({ claim, banner }) {
  const { colors } = useTheme();
  const { headline, message, action } = getContent(claim, useNavigation());
  const { icon, color } = CLAIM_STATUSES[claim.status];
  return (
    <Screen title="Your claim" footer={<Button {...action} />}>
      {banner}
      <View aria-live="polite" style={styles.summary}>
        <IconTile icon={icon} color={color} size={72} />
        <AppText role="heading" variant="sheetTitle" isCentered style={styles.headline}>
          {headline}
        </AppText>
        <AppText variant="paragraph" color={claim.status === 'rejected' ? 'text' : 'textMuted'} isCentered>
          {message}
        </AppText>
      </View>
      <Card isList>
        <ListingRow business={{ ...claim.listing, name: claim.businessName }} />
        <View style={[styles.progress, { borderColor: colors.border }]}>
          <ClaimProgress claim={claim} />
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 12, paddingHorizontal: 12, alignItems: 'center', gap: 6 },
  headline: { marginTop: 10 },
  progress: { marginTop: 6, paddingTop: 16, borderTopWidth: 1 },
});
