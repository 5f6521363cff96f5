import {
  ADVISER_TIMEOUT_MS,
  aliasCategories,
  assistantRoutes,
  type Consultation,
  isDefaultCategoryId,
  localeSchema,
  type ScopeFilter,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { isProblem, Problem } from '../problem';
import { type FigureSources, gatherFigures } from './gatherFigures';

const TIMEOUT_MS = ADVISER_TIMEOUT_MS + 10_000;
const PAGE_SIZE = 30;

export interface ChatMessage {
  id: number;
  role: 'user' | 'assistant';
  text: string;
  /** Set on a reply that the server's rules wrote, and not a model. */
  builtIn: boolean;
  createdAt: number;
}

export interface ChatPage {
  /** Newest first. */
  messages: ChatMessage[];
  /** The id that the page before it starts from, if there is one. */
  next?: number;
}

export function createAssistantService(
  { database, api, clock, i18n, device }: ServiceContext,
  sources: FigureSources
) {
  async function currentAliases() {
    const categories = await sources.categories.list();
    return aliasCategories(
      categories.map(({ id, name }) => ({
        id,
        name,
        ownName: !isDefaultCategoryId(id) || name !== i18n.t(`defaultCategories.${id}`),
      }))
    );
  }

  async function consult(body: Consultation) {
    try {
      return await api.call(assistantRoutes.ask, { body, timeoutMs: TIMEOUT_MS });
    } catch (cause) {
      if (isProblem(cause, 'questionLimit', 'unauthorised')) throw cause;
      throw new Problem('assistantUnavailable', { cause });
    }
  }

  return {
    listen: device.speech.listen,

    /** The question joins the thread only with its reply, so a failure leaves no trace. */
    async ask(question: string, scope: ScopeFilter) {
      const askedAt = clock.now();
      const aliases = await currentAliases();
      const { text, builtIn } = await consult({
        question: aliases.conceal(question),
        locale: localeSchema.parse(i18n.language),
        figures: await gatherFigures(sources, aliases, { today: clock.today(), scope }),
      });
      await database.write(async writer => {
        await writer.query(
          `INSERT INTO chat (role, text, builtIn, createdAt)
           VALUES ('user', ?, 0, ?), ('assistant', ?, ?, ?)`,
          [question, askedAt, aliases.reveal(text), Number(builtIn), clock.now()]
        );
        writer.touch('chat');
      });
    },

    thread: (from?: number) =>
      database.read(async (sql): Promise<ChatPage> => {
        const rows = await sql.query<Omit<ChatMessage, 'builtIn'> & { builtIn: number }>(
          `SELECT * FROM chat WHERE id <= coalesce(?, id) ORDER BY id DESC LIMIT ${PAGE_SIZE + 1}`,
          [from ?? null]
        );
        return {
          messages: rows.slice(0, PAGE_SIZE).map(row => ({ ...row, builtIn: row.builtIn === 1 })),
          next: rows[PAGE_SIZE]?.id,
        };
      }),

    clearThread: () =>
      database.write(async writer => {
        await writer.query('DELETE FROM chat');
        writer.touch('chat');
      }),
  };
}
