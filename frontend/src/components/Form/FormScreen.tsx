import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../../hooks/form/useEntryForm';
import { useGoBack } from '../../hooks/useNavigate';
import { Screen } from '../Screen/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

interface SubmitProps {
  form: Submission;
  label?: string;
}

/** A form's one gold button, under the reason that its last save failed. */
export function SubmitButton({ form, label }: SubmitProps) {
  const { t } = useTranslation();
  return (
    <>
      {form.failure ? <Notice tone="expense" text={form.failure} /> : null}
      <Button label={label ?? t('common.save')} busy={form.saving} onPress={form.submit} />
    </>
  );
}

interface FormScreenProps extends PropsWithChildren {
  title: string;
  form: Submission;
  /** What must be seen before saving. It stays just above the button. */
  warning?: ReactNode;
  onDelete?: () => void;
}

export function FormScreen({ title, form, warning, onDelete, children }: FormScreenProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen
      title={title}
      leading={<IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      actions={
        onDelete && (
          <IconButton icon="trash-outline" label={t('common.delete')} onPress={onDelete} />
        )
      }
      footer={
        <>
          {warning}
          <SubmitButton form={form} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
