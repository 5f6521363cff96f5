import { FREE_TEMPLATE_LIMIT, MAX_MEMBERS, SESSION_IDLE_DAYS } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { operator } from '../../constants/operator';

export const LEGAL_DOCUMENTS = ['Privacy', 'Terms'] as const;
export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

/** A document's sections, with the operator's details and the limits that the code applies. */
export function useLegalText(document: LegalDocument) {
  const { t } = useTranslation();
  const facts = {
    operator: operator.name ?? t('legal.noOperator'),
    contact: operator.contact ?? t('legal.noOperator'),
    sessionDays: SESSION_IDLE_DAYS,
    members: MAX_MEMBERS,
    templates: FREE_TEMPLATE_LIMIT,
  };
  return t(`legal.texts.${document}`, facts)
    .trim()
    .split('\n\n')
    .map(section => {
      const [title = '', ...paragraphs] = section.split('\n');
      return { title, paragraphs };
    });
}
