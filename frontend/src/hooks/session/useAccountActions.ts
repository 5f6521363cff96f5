import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { confirm } from '../../stores/question';
import { showToast } from '../../stores/toast';
import { useAction } from '../useAction';
import { useAccount } from './useAccount';
import { useSession } from './useSession';

const sentences = (...parts: (string | false)[]) => parts.filter(Boolean).join(' ');

export function useAccountActions() {
  const { t } = useTranslation();
  const session = useSession();
  const { profile, lastSync } = useServices();
  const { householdId, isPremium } = useAccount();
  const { run, runIfSure } = useAction();

  return {
    signOut: () =>
      run(async () => {
        const count = await lastSync.sendWaiting();
        const sure = await confirm({
          title: t('session.signOutTitle'),
          text: sentences(count > 0 && t('session.unsent', { count }), t('session.signOutText')),
          label: t('session.signOut'),
          danger: count > 0,
        });
        if (sure) await session.signOut();
      }),

    signOutOthers: () =>
      runIfSure(
        {
          title: t('settings.signOutOthersTitle'),
          text: t('settings.signOutOthersText'),
          label: t('settings.signOutOthersConfirm'),
        },
        async () => {
          await profile.signOutOtherDevices();
          showToast({ text: t('settings.signedOutOthers') });
        }
      ),

    deleteAccount: () =>
      runIfSure(
        {
          title: t('deletion.question'),
          text: sentences(
            householdId !== null && t('deletion.effects.household.text'),
            isPremium && t('deletion.effects.subscription.text'),
            t('common.noWayBack')
          ),
          label: t('settings.deleteAccount'),
          danger: true,
        },
        session.deleteAccount
      ),
  };
}
