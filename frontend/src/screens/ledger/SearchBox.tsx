import { MAX_NOTE_LENGTH } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { TextBox, type TextBoxProps } from '../../components/ui/TextBox';

export function SearchBox(props: Pick<TextBoxProps, 'value' | 'onChangeText' | 'autoFocus'>) {
  const { t } = useTranslation();
  return (
    <TextBox
      {...props}
      compact
      label={t('common.search')}
      placeholder={t('ledger.searchHint')}
      maxLength={MAX_NOTE_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
