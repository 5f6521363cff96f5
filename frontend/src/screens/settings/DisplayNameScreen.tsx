import { MAX_NAME_LENGTH } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { useDisplayNameForm } from '../../hooks/session/useDisplayNameForm';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const form = useDisplayNameForm();
  return (
    <FormScreen title={t('settings.displayName')} form={form}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('common.name')}
        hint={t('settings.nameHint')}
        limit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
