import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useNavigate } from '../../hooks/useNavigate';

export function NotTyped() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <EmptyState
      icon="wallet"
      text={t('atHand.empty')}
      action={{ label: t('atHand.type'), onPress: () => navigate('AtHandForm') }}
    />
  );
}
