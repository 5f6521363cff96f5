import { foldText, parseAmount } from '@evcek/core';
import type { TFunction } from 'i18next';
import { CURRENCIES } from '../../constants/symbols';
import { allOf, anyOf, inCategories, where } from './ledgerFilter';

/** An amount as a list shows it, sign and all. "912" also finds 912,40. */
function amountCondition(text: string) {
  const { value: minor } = parseAmount(text.replace(/^[-+−–]\s*/, ''));
  const anyKurus = /[.,]\d{1,2}(\D|$)/.test(text) ? 0 : 99;
  return minor !== undefined && where('amountMinor BETWEEN ? AND ?', minor, minor + anyKurus);
}

/** It reads each row's record, so only a currency's code asks for it. */
function currencyCondition(word: string) {
  const code = CURRENCIES.find(one => foldText(one) === word);
  const typedIn = "SELECT data ->> '$.foreign.currency' FROM records WHERE seq = ledger.seq";
  return code && where(`(${typedIn}) = ?`, code);
}

/** Rows in which every word is in the note or the category, is the amount, or names the row's kind or currency. */
export function searchCondition(
  text: string,
  categories: readonly { ids: string[]; name: string }[],
  t: TFunction
) {
  const names = categories.map(({ ids, name }) => ({ ids, folded: foldText(name) }));
  const kinds = [
    { words: t('ledger.searchWords.instalment'), condition: where('planId IS NOT NULL') },
    { words: t('ledger.searchWords.refund'), condition: where("type = 'refund'") },
  ];
  const words = foldText(text)
    .replace(/(\d) (tl|₺)(?= |$)/g, '$1')
    .split(' ')
    .map(word =>
      anyOf(
        where('instr(folded, ?)', word),
        inCategories(names.flatMap(({ ids, folded }) => (folded.includes(word) ? ids : []))),
        amountCondition(word),
        currencyCondition(word),
        kinds.find(kind => kind.words.split(' ').includes(word))?.condition
      )
    );
  return anyOf(allOf(...words), words.length > 1 && amountCondition(text));
}
