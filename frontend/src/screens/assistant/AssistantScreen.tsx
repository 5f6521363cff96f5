import { FREE_DAILY_QUESTIONS } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { PageScroll } from '../../components/Screen/PageScroll';
import { Screen } from '../../components/Screen/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { useQuestionForm } from '../../hooks/assistant/useQuestionForm';
import { useThread } from '../../hooks/assistant/useThread';
import { useAccount } from '../../hooks/session/useAccount';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import { Composer } from './Composer';
import { Starters } from './Starters';
import { Thread } from './Thread';

export function AssistantScreen() {
  const { t } = useTranslation();
  const { isPremium } = useAccount();
  const { scopeName } = useScope();
  const thread = useThread();
  const messages = thread.data ?? [];
  const form = useQuestionForm(messages.at(-1)?.id);

  return (
    <Screen
      ownScroll
      title={t('more.Assistant')}
      subtitle={joinDetails(
        scopeName && t('assistant.scope', { scopeName }),
        !isPremium && t('assistant.allowance', { limit: FREE_DAILY_QUESTIONS })
      )}
      actions={
        <>
          {messages.length > 0 && (
            <IconButton icon="trash-outline" label={t('assistant.clear')} onPress={thread.clear} />
          )}
          <PrivacyButton />
        </>
      }
      footer={<Composer form={form} />}
    >
      {!thread.error && (messages.length > 0 || form.pending) ? (
        <Thread
          messages={messages}
          pending={form.pending}
          offers={thread.offers}
          onAsk={form.ask}
          onEarlier={thread.hasMore ? thread.loadMore : undefined}
        />
      ) : (
        <PageScroll>
          <Loaded live={thread}>{() => <Starters onAsk={form.ask} />}</Loaded>
        </PageScroll>
      )}
    </Screen>
  );
}
