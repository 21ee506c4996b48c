import {useQuery} from '@tanstack/react-query';
import {formatCpf} from '@telehealth/rules/cpf';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {LabelBand, Notice, QueryState, Screen} from '../../components/Common';
import {memberQuery} from '../../services/account';
import {formatDate} from '../../utils/format';

const Profile = () => {
  const {t} = useTranslation();
  const query = useQuery(memberQuery);
  const factsOf = (member) => ({
    name: member.name,
    cpf: formatCpf(member.cpf),
    birthDate: formatDate(member.birthDate),
    email: member.email,
    phone: member.phone,
    status: t(`profile.statuses.${member.status}`),
    identity: t(
      member.identityConfirmed ? 'profile.confirmed' : 'profile.unconfirmed',
    ),
  });
  return (
    <Screen title={t('profile.title')} padded={false} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(member) => (
          <>
            {Object.entries(factsOf(member)).map(([fact, value]) => (
              <LabelBand
                key={fact}
                label={t(`profile.${fact}`)}
                value={value || t('profile.notGiven')}
              />
            ))}
            <View style={layout.padded}>
              <Notice>{t('profile.corrections')}</Notice>
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default Profile;
