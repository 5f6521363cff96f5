import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { ChatPage } from '../../services/assistant/assistantService';
import { confirm } from '../../stores/question';
import { useAction } from '../useAction';
import { useLivePages } from '../useLive';

/** The messages read so far, oldest first. */
export function useThread() {
  const { t } = useTranslation();
  const { assistant } = useServices();
  const { run } = useAction();
  const live = useLivePages<ChatPage>(['thread'], ['chat'], (_, from) => assistant.thread(from));

  return {
    ...live,
    data: live.data?.flatMap(page => page.messages).reverse(),
    clear: () =>
      run(async () => {
        const question = { title: t('assistant.clearTitle'), text: t('common.noWayBack') };
        if (await confirm({ ...question, label: t('common.delete'), danger: true }))
          await assistant.clearThread();
      }),
  };
}
