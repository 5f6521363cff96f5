import { codeIn, INVITE_CODE_LENGTH, inviteCodeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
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

const typedCode = z
  .string()
  .transform(text => codeIn(text, INVITE_CODE_LENGTH))
  .pipe(inviteCodeSchema);

export function useJoinForm() {
  const { household } = useServices();
  return useEntryForm({
    schema: z.object({ code: typedCode }),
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

  const ifSure = (action: 'remove' | 'leave' | 'giveUp', work: () => Promise<void>, name = '') =>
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
    giveUpHold: () => ifSure('giveUp', household.giveUpHold),
  };
}
