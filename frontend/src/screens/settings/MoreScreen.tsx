import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';
import { RowsCard } from '../../components/ui/Card';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { useAccount } from '../../hooks/session/useAccount';
import { useAccountActions } from '../../hooks/session/useAccountActions';
import { useNavigate } from '../../hooks/useNavigate';

const GROUPS = [
  [
    ['Templates', 'repeat'],
    ['Reminders', 'notifications'],
    ['Instalments', 'layers'],
    ['Budgets', 'speedometer'],
    ['Goals', 'flag'],
  ],
  [
    ['Breakdown', 'stats-chart'],
    ['Reports', 'document-text'],
    ['Assistant', 'sparkles'],
  ],
  [
    ['Import', 'download'],
    ['Household', 'people'],
    ['Categories', 'pricetags'],
    ['Settings', 'settings'],
  ],
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { signOut } = useAccountActions();
  return (
    <Screen title={t('tabs.More')} subtitle={useAccount().email}>
      {GROUPS.map((group, index) => (
        <RowsCard key={index}>
          {group.map(([route, icon]) => (
            <MenuRow
              key={route}
              icon={icon}
              title={t(`more.${route}`)}
              onPress={() => navigate(route)}
            />
          ))}
        </RowsCard>
      ))}
      <RowsCard>
        <ListRow icon="log-out" tone="expense" title={t('session.signOut')} onPress={signOut} />
      </RowsCard>
    </Screen>
  );
}
