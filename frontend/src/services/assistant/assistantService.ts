import {
  ADVISER_TIMEOUT_MS,
  aliasCategories,
  assistantRoutes,
  type Consultation,
  isDefaultCategoryId,
  localeSchema,
  type ModelConsent,
  modelConsentSchema,
  type ScopeFilter,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';
import type { Sql } from '../database/sqlDriver';
import { isProblem, Problem } from '../problem';
import { chatOffers, deleteChat, insertMessage, selectChatPage } from './chatQueries';
import { type FigureSources, gatherFigures } from './gatherFigures';

const TIMEOUT_MS = ADVISER_TIMEOUT_MS + 10_000;

const modelConsent = defineFact('modelConsent', modelConsentSchema, 'unasked');

export function createAssistantService(context: ServiceContext, sources: FigureSources) {
  const { database, api, clock, i18n, device } = context;
  const consent = () => database.read(sql => modelConsent.read(sql));

  const writeChat = (work: (sql: Sql) => Promise<void>) =>
    database.write(async writer => {
      await work(writer);
      writer.touch('chat');
    });

  async function currentAliases() {
    const categories = await sources.categories.list();
    return aliasCategories(
      categories.map(({ id, ids, type, name }) => ({
        id,
        ids,
        type,
        name,
        ownName: !isDefaultCategoryId(id) || name !== i18n.t(`defaultCategories.${id}`),
      }))
    );
  }

  async function consult(body: Consultation) {
    try {
      return await api.call(assistantRoutes.ask, { body, timeoutMs: TIMEOUT_MS });
    } catch (cause) {
      if (isProblem(cause, 'questionLimit', 'modelLimit', 'consentRequired', 'unauthorised'))
        throw cause;
      throw new Problem(
        isProblem(cause, 'tooLarge') ? 'questionTooLarge' : 'assistantUnavailable',
        { cause }
      );
    }
  }

  return {
    listen: device.speech.listen,
    consent,
    setConsent: (state: ModelConsent) => writeChat(sql => modelConsent.write(sql, state)),

    /** The question joins the thread only with its reply, so a failure leaves no trace. */
    async ask(question: string, scope: ScopeFilter) {
      const askedAt = clock.now();
      const aliases = await currentAliases();
      const {
        text,
        builtIn,
        offers = [],
      } = await consult({
        question: aliases.conceal(question, clock.today()),
        locale: localeSchema.parse(i18n.language),
        figures: await gatherFigures(context, sources, { aliases, scope }),
        consent: await consent(),
      });
      await writeChat(async sql => {
        await insertMessage(sql, {
          role: 'user',
          text: question,
          builtIn: false,
          createdAt: askedAt,
        });
        await insertMessage(sql, {
          role: 'assistant',
          text: aliases.reveal(text),
          builtIn,
          createdAt: clock.now(),
        });
        await chatOffers.write(sql, offers.map(aliases.reveal));
      });
    },

    thread: (from?: number) => database.read(sql => selectChatPage(sql, from)),
    clearThread: () => writeChat(deleteChat),
  };
}
