import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/Form/ChoiceFields';
import type { FieldProps } from '../../hooks/form/useField';
import { useAccount } from '../../hooks/session/useAccount';

/** It shows once there is a household. */
export function SharingField<Values extends FieldValues, Saved>(
  props: FieldProps<Values, boolean, Saved>
) {
  const { t } = useTranslation();
  if (!useAccount().householdId) return null;
  return <SwitchField {...props} title={t('portfolio.share')} detail={t('portfolio.shareHint')} />;
}
