import { useTranslation } from 'react-i18next';
import { dismissQuestion, useQuestion } from '../../stores/question';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

/** Draws the question that `ask` has put. */
export function QuestionHost() {
  const { t } = useTranslation();
  const { question } = useQuestion();
  if (!question) return null;

  return (
    <Sheet title={question.title} onClose={dismissQuestion}>
      {question.text ? <Text>{question.text}</Text> : null}
      {question.answers.map(({ label, danger }, index) => (
        <Button
          key={index}
          label={label}
          kind={danger ? 'danger' : index === 0 ? 'gold' : 'outline'}
          onPress={() => question.answer(index)}
        />
      ))}
      <Button kind="plain" label={t('common.cancel')} onPress={dismissQuestion} />
    </Sheet>
  );
}
