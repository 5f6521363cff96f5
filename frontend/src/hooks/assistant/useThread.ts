import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { ChatPage } from '../../services/assistant/chatQueries';
import { useAction } from '../useAction';
import { useLivePages } from '../useLive';

/** The messages read so far, oldest first. */
export function useThread() {
  const { t } = useTranslation();
  const { assistant } = useServices();
  const { runIfSure } = useAction();
  const live = useLivePages<ChatPage>(['thread'], ['chat'], (_, from) => assistant.thread(from));

  return {
    ...live,
    data: live.data?.flatMap(page => page.messages).reverse(),
    offers: live.data?.[0]?.offers ?? [],
    clear: () =>
      runIfSure(
        {
          title: t('assistant.clearTitle'),
          text: t('common.noWayBack'),
          label: t('common.delete'),
          danger: true,
        },
        assistant.clearThread
      ),
  };
}
