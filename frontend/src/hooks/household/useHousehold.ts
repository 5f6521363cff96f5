import { householdRoutes } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { shareText } from '../../services/device/shareText';
import { showToast } from '../../stores/toast';
import { useEntryForm } from '../form/useEntryForm';
import { useAccount } from '../session/useAccount';
import { useAction } from '../useAction';
import { useLive } from '../useLive';
import { useNavigate } from '../useNavigate';

export const useHousehold = () =>
  useLive(['household'], ['household'], ({ household }) => household.current());

export function useJoinForm() {
  const { household } = useServices();
  return useEntryForm({
    schema: householdRoutes.join.body,
    initial: { code: '' },
    save: ({ code }) => household.join(code),
  });
}

export function useHouseholdActions() {
  const { t } = useTranslation();
  const { household } = useServices();
  const { isPremium } = useAccount();
  const navigate = useNavigate();
  const { run, runIfSure, busy } = useAction();

  function withPremium(work: () => Promise<void>) {
    if (isPremium) run(work);
    else navigate('Paywall', { reason: 'premiumRequired' });
  }

  const ifSure = (
    action: 'remove' | 'leave' | 'close' | 'giveUp',
    work: () => Promise<void>,
    name = ''
  ) =>
    runIfSure(
      {
        title: t(`household.${action}Title`),
        text: t(`household.${action}Text`, { name }),
        label: t(`household.${action}`),
        danger: true,
      },
      work
    );

  return {
    busy,
    create: () => withPremium(household.create),
    renewInvite: () => withPremium(household.renewInvite),
    shareInvite: (code: string) =>
      run(async () => {
        const outcome = await shareText(t('household.inviteMessage', { code }));
        if (outcome === 'copied') showToast({ text: t('household.copied') });
      }),
    remove: (id: string, name: string) => ifSure('remove', () => household.removeMember(id), name),
    leave: () => ifSure('leave', household.leave),
    close: () => ifSure('close', household.close),
    giveUpHold: () => ifSure('giveUp', household.giveUpHold),
  };
}
