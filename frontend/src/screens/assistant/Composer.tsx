import { maskAmounts, MAX_QUESTION_LENGTH } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { Row, Stack } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { ErrorText, TextBox } from '../../components/ui/TextBox';
import type { QuestionForm } from '../../hooks/assistant/useQuestionForm';
import { useField } from '../../hooks/form/useField';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';

/** The field, the microphone and Gönder, under whatever kept the last question from going. */
export function Composer({ form }: { form: QuestionForm }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { control, dictation, failure, submit } = form;
  const { value, onChange, error } = useField<{ question: string }, string, { question: string }>(
    { control, name: 'question' },
    { limit: MAX_QUESTION_LENGTH }
  );
  const [focused, setFocused] = useState(false);
  const shown = useMoney().masked && !focused ? maskAmounts(value) : value;
  const waiting = form.saving;
  const blank = waiting || value.trim() === '';

  return (
    <>
      {form.atLimit && (
        <Notice
          tone="warning"
          text={t('problems.questionLimit')}
          action={{
            label: t('premium.upgrade'),
            onPress: () => navigate('Paywall', { reason: 'questionLimit' }),
          }}
        />
      )}
      {failure ? <Notice tone="expense" text={failure} /> : null}
      {dictation.trouble && (
        <Notice tone="warning" icon="mic-off" text={t(`assistant.speech.${dictation.trouble}`)} />
      )}
      {!blank && <ErrorText text={error} />}
      <Row>
        <Stack grow>
          <TextBox
            compact
            label={t('assistant.question')}
            placeholder={t(dictation.listening ? 'assistant.listening' : 'assistant.question')}
            value={waiting ? '' : shown}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            onChangeText={onChange}
            readOnly={waiting}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
        </Stack>
        {dictation.listening ? (
          <IconButton
            kind="ringed"
            icon="stop"
            label={t('assistant.stop')}
            onPress={dictation.stop}
          />
        ) : (
          <IconButton
            icon="mic"
            label={t('assistant.speak')}
            disabled={waiting}
            onPress={form.speak}
          />
        )}
        <IconButton
          kind="gold"
          icon="arrow-up"
          label={t('assistant.send')}
          disabled={blank}
          onPress={submit}
        />
      </Row>
    </>
  );
}
