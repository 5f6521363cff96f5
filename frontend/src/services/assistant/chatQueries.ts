import { z } from 'zod';
import { defineFact } from '../database/facts';
import type { Sql } from '../database/sqlDriver';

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
  offers: string[];
  /** The id that the page before it starts from, if there is one. */
  next?: number;
}

/** The questions that the latest reply offered. */
export const chatOffers = defineFact('chatOffers', z.array(z.string()), []);

export async function selectChatPage(sql: Sql, from?: number): Promise<ChatPage> {
  const rows = await sql.query<Omit<ChatMessage, 'builtIn'> & { builtIn: number }>(
    `SELECT * FROM chat WHERE id <= coalesce(?, id) ORDER BY id DESC LIMIT ${PAGE_SIZE + 1}`,
    [from ?? null]
  );
  return {
    messages: rows.slice(0, PAGE_SIZE).map(row => ({ ...row, builtIn: row.builtIn === 1 })),
    offers: await chatOffers.read(sql),
    next: rows[PAGE_SIZE]?.id,
  };
}

export const insertMessage = (
  sql: Sql,
  { role, text, builtIn, createdAt }: Omit<ChatMessage, 'id'>
) =>
  sql.query('INSERT INTO chat (role, text, builtIn, createdAt) VALUES (?, ?, ?, ?)', [
    role,
    text,
    Number(builtIn),
    createdAt,
  ]);

export async function deleteChat(sql: Sql) {
  await sql.query('DELETE FROM chat');
  await chatOffers.write(sql, []);
}
