import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { showToast } from '../../stores/toast';
import { useAction } from '../useAction';
import { useAccount } from './useAccount';
import { useSession } from './useSession';

export function useAccountActions() {
  const { t } = useTranslation();
  const session = useSession();
  const { profile } = useServices();
  const { householdId } = useAccount();
  const { runIfSure } = useAction();

  return {
    signOut: () =>
      runIfSure(
        {
          title: t('session.signOutTitle'),
          text: t('session.signOutText'),
          label: t('session.signOut'),
        },
        session.signOut
      ),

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
          title: t('settings.deleteTitle'),
          text: t(householdId ? 'settings.deleteInHousehold' : 'common.noWayBack'),
          label: t('settings.deleteAccount'),
          danger: true,
        },
        session.deleteAccount
      ),
  };
}
