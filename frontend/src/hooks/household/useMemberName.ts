import { useTranslation } from 'react-i18next';
import { useAccount } from '../session/useAccount';
import { useHousehold } from './useHousehold';

/** Names whoever added a shared row. */
export function useMemberName() {
  const { t } = useTranslation();
  const { id } = useAccount();
  const members = useHousehold().data?.members;

  return (userId: string | null): string => {
    if (userId === id) return t('household.you');
    if (!members) return '';
    return members.find(member => member.id === userId)?.name ?? t('household.formerMember');
  };
}
