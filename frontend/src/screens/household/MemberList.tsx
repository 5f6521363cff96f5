import type { Household } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { useHouseholdActions } from '../../hooks/household/useHousehold';
import { useAccount } from '../../hooks/session/useAccount';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';

function MemberRow({ id, name, ownerId }: { id: string; name: string; ownerId: string }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { remove } = useHouseholdActions();
  const myId = useAccount().id;
  const role = t(id === ownerId ? 'household.owner' : 'household.member');
  const row = { title: name, icon: 'person', tone: id === ownerId ? 'warning' : 'accent' } as const;

  return id === myId ? (
    <MenuRow
      {...row}
      detail={joinDetails(role, t('household.you'))}
      onPress={() => navigate('DisplayName')}
    />
  ) : (
    <ListRow
      {...row}
      detail={role}
      control={
        myId === ownerId && (
          <Button kind="danger" label={t('household.remove')} onPress={() => remove(id, name)} />
        )
      }
    />
  );
}

export function MemberList({ members, ownerId }: Household) {
  const { t } = useTranslation();
  return (
    <Section title={t('household.members')}>
      <RowsCard>
        {members.map(({ id, name }) => (
          <MemberRow key={id} id={id} name={name} ownerId={ownerId} />
        ))}
      </RowsCard>
      <Detail>{t('household.whoSeesWhat')}</Detail>
    </Section>
  );
}
