import { dayAt } from '@evcek/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { pageMargins } from '../../components/Screen/PageScroll';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { MenuRow } from '../../components/ui/ListRow';
import { Detail } from '../../components/ui/Text';
import { useDates } from '../../hooks/useDates';
import type { ChatMessage } from '../../services/assistant/chatQueries';
import { space } from '../../styles/tokens';
import { Bubble } from './Bubble';

interface MessageProps {
  message: ChatMessage;
  previous?: ChatMessage;
  isNew: boolean;
}

function Message({ message, previous, isNew }: MessageProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const { role, text, builtIn } = message;
  const day = dayAt(message.createdAt);
  return (
    <>
      {(!previous || dayAt(previous.createdAt) !== day) && (
        <Detail align="center">{dates.heading(day)}</Detail>
      )}
      <Bubble
        text={text}
        own={role === 'user'}
        headed={builtIn}
        spoken={isNew && role === 'assistant'}
      >
        {role === 'assistant' && (
          <Stack>
            {builtIn && <Detail>{t('assistant.builtIn')}</Detail>}
            <Detail>{t('assistant.notAdvice')}</Detail>
          </Stack>
        )}
      </Bubble>
    </>
  );
}

interface ThreadProps {
  messages: ChatMessage[];
  /** A question that has no reply yet. */
  pending?: string;
  /** Questions to tap, after a reply that could not answer. */
  offers: string[];
  onAsk: (question: string) => void;
  onEarlier?: () => void;
}

export function Thread({ messages, pending, offers, onAsk, onEarlier }: ThreadProps) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const newestShown = useRef(0);
  const [lastOldId] = useState(messages.at(-1)?.id ?? 0);

  /** To the start of what is new, so that a long reply is read from its first line. */
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: layout.y - space.m, animated: newestShown.current > 0 });

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={t('assistant.thread')}
      aria-live="polite"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {onEarlier && <Button kind="plain" label={t('assistant.earlier')} onPress={onEarlier} />}
      {messages.map((message, index) => (
        <Stack
          key={message.id}
          gap="m"
          onLayout={event => {
            if (message.id <= newestShown.current || index < messages.length - 1) return;
            bringIntoView(event);
            newestShown.current = message.id;
          }}
        >
          <Message
            message={message}
            previous={messages[index - 1]}
            isNew={index === messages.length - 1 && message.id > lastOldId}
          />
          {index === messages.length - 1 && pending === undefined && offers.length > 0 && (
            <>
              <Detail>{t('assistant.offers')}</Detail>
              <RowsCard>
                {offers.map(offer => (
                  <MenuRow key={offer} title={offer} onPress={() => onAsk(offer)} />
                ))}
              </RowsCard>
            </>
          )}
        </Stack>
      ))}
      {pending !== undefined && (
        <Stack gap="m" onLayout={bringIntoView}>
          <Bubble own text={pending} />
          <Bubble text={t('assistant.thinking')} />
        </Stack>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...pageMargins, paddingBottom: space.m, gap: space.m },
});
