import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';
import { RowsCard } from '../../components/ui/Card';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useAccount } from '../../hooks/session/useAccount';
import { useAccountActions } from '../../hooks/session/useAccountActions';
import { useNavigate } from '../../hooks/useNavigate';

const GROUPS = [
  [
    'payments',
    [
      ['Templates', 'repeat'],
      ['Reminders', 'notifications'],
      ['Cards', 'card'],
      ['Instalments', 'layers'],
    ],
  ],
  [
    'planning',
    [
      ['AtHand', 'wallet'],
      ['Budgets', 'speedometer'],
      ['Goals', 'flag'],
    ],
  ],
  [
    'insight',
    [
      ['Breakdown', 'stats-chart'],
      ['Reports', 'document-text'],
      ['Assistant', 'sparkles'],
    ],
  ],
  [
    'books',
    [
      ['Import', 'download'],
      ['Categories', 'pricetags'],
      ['Household', 'people'],
      ['Settings', 'settings'],
    ],
  ],
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { signOut } = useAccountActions();
  return (
    <Screen title={t('tabs.More')} subtitle={useAccount().email}>
      {GROUPS.map(([name, group]) => (
        <Section key={name} title={t(`moreGroups.${name}`)}>
          <RowsCard>
            {group.map(([route, icon]) => (
              <MenuRow
                key={route}
                icon={icon}
                title={t(`more.${route}`)}
                onPress={() => navigate(route)}
              />
            ))}
          </RowsCard>
        </Section>
      ))}
      <RowsCard>
        <ListRow icon="log-out" tone="expense" title={t('session.signOut')} onPress={signOut} />
      </RowsCard>
    </Screen>
  );
}
