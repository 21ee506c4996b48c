import {useTranslation} from 'react-i18next';
import {Slot} from '../../areas';
import {Notice, QueryState, Screen, Text} from '../../components/Common';
import {useCard} from '../../hook/useCard';
import {useRaisedBrightness} from '../../hook/useRaisedBrightness';
import {formatDateTime} from '../../utils/format';
import CardFace from './_Partials/CardFace';

const MemberCard = () => {
  const {t} = useTranslation();
  const {query, standing} = useCard();
  useRaisedBrightness();
  return (
    <Screen title={t('card.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(card) => (
          <>
            {standing !== 'valid' && (
              <Notice tone="danger">{t(`card.${standing}Hint`)}</Notice>
            )}
            <CardFace card={card} standing={standing} />
            <Text variant="caption" center>
              {t('card.checked', {when: formatDateTime(card.checkedAt)})}
            </Text>
            <Slot name="cardSections" />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default MemberCard;
