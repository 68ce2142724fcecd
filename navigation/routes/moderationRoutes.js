import ModerateBusinessScreen from '../../screens/moderation/ModerateBusinessScreen';
import ModerationReasonSheet from '../../screens/moderation/ModerationReasonSheet';
import ModerationScreen from '../../screens/moderation/ModerationScreen';
import ModerationSearchScreen from '../../screens/moderation/ModerationSearchScreen';
import ReportSheet from '../../screens/moderation/ReportSheet';
import ReviewClaimScreen from '../../screens/moderation/ReviewClaimScreen';

export default [
  { name: 'Report', component: ReportSheet, isSheet: true },
  { name: 'Moderation', component: ModerationScreen, isAdminOnly: true },
  { name: 'ModerationSearch', component: ModerationSearchScreen, isAdminOnly: true },
  { name: 'ModerateBusiness', component: ModerateBusinessScreen, isAdminOnly: true },
  { name: 'ReviewClaim', component: ReviewClaimScreen, isAdminOnly: true },
  { name: 'ModerationReason', component: ModerationReasonSheet, isSheet: true, isAdminOnly: true },
];
