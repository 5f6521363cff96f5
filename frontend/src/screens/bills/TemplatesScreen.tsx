import { signedAmount } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { Amount } from '../../components/Amount/Amount';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Pill } from '../../components/ui/Pill';
import { useCategories } from '../../hooks/categories/useCategories';
import { useTemplateActions, useTemplates } from '../../hooks/bills/useTemplates';
import { useNavigate } from '../../hooks/useNavigate';
import { usePeriod } from '../../hooks/usePeriod';
import { joinDetails } from '../../i18n/joinDetails';
import type { MonthTemplate } from '../../services/bills/templateService';

function TemplateCard({ template, onAdd }: { template: MonthTemplate; onAdd: () => void }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { id, type, title, active, row } = template;
  const category = useCategories().categoryOf(template.categoryId);
  return (
    <ActionCard
      icon={category.icon}
      tone={type}
      title={title}
      detail={joinDetails(
        t('templates.day', { day: template.dayOfMonth }),
        template.scope === 'household' && t('scope.household')
      )}
      value={
        <>
          <Amount signed minor={signedAmount(template)} colour={active ? type : 'muted'} />
          {active ? (
            row === 'added' && <Pill tone="income" label={t('templates.added')} />
          ) : (
            <Pill tone="accent" label={t('templates.paused')} />
          )}
        </>
      }
      onPress={() => navigate('TemplateForm', { id })}
      action={
        active ? { label: t('templates.addToMonth'), icon: 'add', onPress: onAdd } : undefined
      }
    />
  );
}

export function TemplatesScreen() {
  const { t } = useTranslation();
  const shown = usePeriod();
  const live = useTemplates(shown.period);
  const { addToMonth, create } = useTemplateActions();
  const add = { label: t('templates.add'), icon: 'add', onPress: () => create() } as const;
  const any = Boolean(live.data?.length);

  return (
    <Screen
      title={t('more.Templates')}
      actions={any && <IconButton kind="gold" {...add} />}
      footer={
        any && <Button label={t('templates.applyAll')} onPress={() => addToMonth(shown.period)} />
      }
    >
      {any && <MonthPicker {...shown} />}
      <Loaded live={live}>
        {templates =>
          any ? (
            templates.map(template => (
              <TemplateCard
                key={template.id}
                template={template}
                onAdd={() => addToMonth(shown.period, [template.id])}
              />
            ))
          ) : (
            <EmptyState icon="repeat" text={t('templates.empty')} action={add} />
          )
        }
      </Loaded>
    </Screen>
  );
}
