import { useEffect, useRef } from 'react';
import MyBusinessesSection from '../../components/claims/MyBusinessesSection';
import AccountActions from '../../components/profile/AccountActions';
import AccountSection from '../../components/profile/AccountSection';
import AlertsSection from '../../components/profile/AlertsSection';
import GuestCard from '../../components/profile/GuestCard';
import MemberCard from '../../components/profile/MemberCard';
import PreferencesSection from '../../components/profile/PreferencesSection';
import Banner from '../../components/ui/Banner';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import QueryView from '../../components/ui/QueryView';
import SavedDataBanner from '../../components/ui/SavedDataBanner';
import Screen from '../../components/ui/Screen';
import SkeletonRows from '../../components/ui/SkeletonRows';
import { useProfile } from '../../hooks/useProfile';
import { useUserId } from '../../hooks/useSession';

export default function ProfileScreen({ navigation }) {
  const isMember = useUserId() !== null;
  const profileQuery = useProfile();
  const isBeingDeleted = profileQuery.data === null;
  const scrollRef = useRef(null);

  // Sign out is at the bottom, and its result shows at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isMember]);

  return (
    <Screen title="Profile" overline={isMember ? 'Your account' : 'Browsing as a guest'} scrollRef={scrollRef}>
      <SavedDataBanner query={profileQuery} />
      {isBeingDeleted ? (
        <Banner
          icon="alert-circle"
          title="This account is being deleted"
          message="If that was interrupted, finish it now."
          action={{ label: 'Finish', onPress: () => navigation.navigate('DeleteAccount') }}
        />
      ) : (
        <>
          {isMember ? <MemberCard profile={profileQuery.data} isLoading={profileQuery.isLoading} /> : <GuestCard />}
          <MyBusinessesSection />
        </>
      )}
      {isMember && (
        <QueryView query={profileQuery} skeleton={<SkeletonRows rowCount={2} />} isCompact>
          {(profile) => profile && <AlertsSection profile={profile} />}
        </QueryView>
      )}
      <PreferencesSection />
      {isMember && <AccountSection isModerator={profileQuery.data?.role === 'moderator'} />}
      <Card isList>
        <ListRow
          icon="flame"
          title="About Flambeau"
          subtitle="Terms, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      {isMember && <AccountActions />}
    </Screen>
  );
}
