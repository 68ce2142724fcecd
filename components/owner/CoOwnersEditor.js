import { useCreateInvitation, useOwners } from '../../hooks/useOwners';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import Section from '../ui/Section';
import SkeletonRows from '../ui/SkeletonRows';
import SubmitButton from '../ui/SubmitButton';
import InvitationCard from './InvitationCard';
import LeaveBusinessButton from './LeaveBusinessButton';
import OwnerRow from './OwnerRow';

export default function CoOwnersEditor({ business }) {
  const ownersQuery = useOwners(business);
  const inviteMutation = useCreateInvitation(business.id);

  const footer = ownersQuery.data && (
    <SubmitButton
      mutation={inviteMutation}
      variant={ownersQuery.data.invitations.length > 0 ? 'secondary' : 'primary'}
      icon="person-add"
      label="Invite a co-owner"
      onPress={() => inviteMutation.mutate()}
    />
  );

  return (
    <Screen title="Co-owners" overline={business.name} footer={footer}>
      <QueryView query={ownersQuery} skeleton={<SkeletonRows rowCount={business.ownerIds.length} />}>
        {({ owners, invitations }) => (
          <>
            {invitations.length > 0 && (
              <Section title="Open invitations">
                {invitations.map((invitation) => (
                  <InvitationCard key={invitation.code} invitation={invitation} business={business} />
                ))}
              </Section>
            )}
            <Section title="Who can manage it">
              <AppText color="textMuted">
                Co-owners post, go live and edit from their own accounts, so nobody has to share one.
              </AppText>
              <Card isList>
                {owners.map((owner) => (
                  <OwnerRow key={owner.id} owner={owner} business={business} />
                ))}
              </Card>
            </Section>
            <LeaveBusinessButton business={business} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
