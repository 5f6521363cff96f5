import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/question';
import { useStack } from '../useNavigate';

/** Asks before the screen is left with changes unsaved. Returns the same guard for other ways out. */
export function useDiscardGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const stack = useStack();

  function leave(go: () => void) {
    if (!unsaved) {
      go();
      return;
    }
    const question = { title: t('common.discardTitle'), text: t('common.discardText') };
    void confirm({ ...question, label: t('common.discard'), danger: true }).then(sure => {
      if (sure) go();
    });
  }

  usePreventRemove(unsaved, ({ data }) => leave(() => stack.dispatch(data.action)));
  return leave;
}
