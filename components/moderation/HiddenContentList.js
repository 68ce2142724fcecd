import { useNavigation } from '@react-navigation/native';
import { TARGET_TYPES } from '../../constants/moderation';
import { ITEM_COLLECTION_BY_TYPE } from '../../functions/shared/moderation';
import { useHiddenContent } from '../../hooks/useModeration';
import Card from '../ui/Card';
import ExpandableList from '../ui/ExpandableList';
import ListRow from '../ui/ListRow';
import ModerationList from './ModerationList';
import TargetRow from './TargetRow';

const INITIAL_BUSINESS_COUNT = 20;

const EMPTY_STATE = {
  icon: 'eye',
  title: 'Nothing is hidden',
  message: 'Anything you hide is listed here, so you can bring it back.',
};

export default function HiddenContentList() {
  const navigation = useNavigation();
  const { data, ...query } = useHiddenContent();

  function renderBusiness({ id, name, targets }) {
    return (
      <Card isList key={id}>
        <ListRow title={name} onPress={() => navigation.navigate('ModerateBusiness', { businessId: id })} />
        {targets.map((target) => (
          <TargetRow
            key={`${target.targetType} ${target.targetId}`}
            target={target}
            // The title of a target that is not an item already names its type.
            detail={target.targetType in ITEM_COLLECTION_BY_TYPE && TARGET_TYPES[target.targetType].label}
          />
        ))}
      </Card>
    );
  }

  return (
    <ModerationList
      query={{ ...query, data: data?.businesses }}
      emptyState={EMPTY_STATE}
      limitNotice={
        data?.isTruncated && 'More is hidden than fits here. Search for a business to see all of its content.'
      }
    >
      {(businesses) => (
        <ExpandableList
          items={businesses}
          initialCount={INITIAL_BUSINESS_COUNT}
          noun="businesses"
          renderItem={renderBusiness}
        />
      )}
    </ModerationList>
  );
}
