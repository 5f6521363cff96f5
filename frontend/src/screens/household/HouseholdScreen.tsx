import type { Household } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded/Loaded';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useCloseHousehold } from '../../hooks/household/useCloseHousehold';
import { useHousehold, useHouseholdActions } from '../../hooks/household/useHousehold';
import { useAccount } from '../../hooks/session/useAccount';
import { useNavigate } from '../../hooks/useNavigate';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { CreateCard, JoinCard } from './WaysIn';

function Inside({ household }: { household: Household }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { leave } = useHouseholdActions();
  const close = useCloseHousehold();
  const owns = household.ownerId === useAccount().id;
  return (
    <>
      {owns && <InviteCard {...household} />}
      <MemberList {...household} />
      <RowsCard>
        <MenuRow
          icon="swap-horizontal"
          title={t('shareBooks.title')}
          detail={t('shareBooks.hint')}
          onPress={() => navigate('ShareBooks')}
        />
        {!owns && (
          <ListRow icon="exit" tone="expense" title={t('household.leave')} onPress={leave} />
        )}
        {household.members.length === 1 && (
          <ListRow icon="exit" tone="expense" title={t('household.close')} onPress={close} />
        )}
      </RowsCard>
    </>
  );
}

function OnHold() {
  const { t } = useTranslation();
  const { giveUpHold } = useHouseholdActions();
  return (
    <>
      <Notice tone="warning" text={t('household.onHold')} />
      <JoinCard />
      <Button kind="plain" label={t('household.giveUp')} onPress={giveUpHold} />
    </>
  );
}

/** Joining comes first, so that the keyboard never covers its field. */
const Outside = () => (
  <>
    <JoinCard />
    <CreateCard />
  </>
);

export function HouseholdScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.Household')}>
      <Loaded live={useHousehold()}>
        {household => {
          if (!household) return <Outside />;
          return household.onHold ? <OnHold /> : <Inside household={household} />;
        }}
      </Loaded>
    </Screen>
  );
}
