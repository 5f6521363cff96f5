import { type Person, personOf } from '@evcek/backend/__tests__/support/client';
import type { Scope } from '@evcek/core';
import Sqlite from 'better-sqlite3';
import { records } from '../../../src/services/database/migrations/001-records';
import { ledger } from '../../../src/services/database/migrations/002-ledger';
import { unsent } from '../../../src/services/database/migrations/003-unsent';
import { chat } from '../../../src/services/database/migrations/004-chat';
import { openSyncPhone } from './syncPhone';

interface Row {
  seq: number;
  kind: string;
  id: string;
  scope: Scope;
  stamp: number;
  confirmedStamp: number | null;
  createdBy: string;
  data: string | null;
}

/** Stores and sends what version 1.0 did: its tables, whole rows, and no format header. */
export function formatOnePhone(
  server: { url: string; now: () => Date },
  person: Person,
  householdId: string
) {
  const { call } = personOf(server.url, person.session, {});
  const spaces = { personal: person.id, household: householdId };
  const file = new Sqlite(':memory:');
  file.exec(`${records} ${ledger} ${unsent} ${chat} PRAGMA user_version = 4`);
  const upsert = (onConflict: string) =>
    file.prepare(`INSERT INTO records (kind, id, scope, stamp, confirmedStamp, queued, createdBy, data, folded)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, '') ON CONFLICT DO UPDATE
      SET stamp = excluded.stamp, queued = excluded.queued, data = excluded.data ${onConflict}`);
  const textOf = (data: unknown) => (data ? JSON.stringify(data) : null);
  const instant = (stamp: number | null) => (stamp ? new Date(stamp).toISOString() : undefined);
  let cursor = '';

  return {
    write(kind: string, id: string, data: object | null, stamp = server.now().getTime()) {
      upsert('').run(kind, id, 'household', stamp, null, 1, person.id, textOf(data));
    },

    /** Returns `ok`, or the code of the refusal. */
    async sync(): Promise<string> {
      const { body: page } = await call(`GET /sync/pull?since=${cursor}`);
      if (page.code) return page.code;
      for (const { kind, id, space, updatedAt, createdBy, data } of page.rows) {
        const [scope, stamp] = [
          space === person.id ? 'personal' : 'household',
          Date.parse(updatedAt),
        ];
        upsert(', confirmedStamp = excluded.stamp WHERE NOT queued').run(
          kind,
          id,
          scope,
          stamp,
          stamp,
          0,
          createdBy,
          textOf(data)
        );
      }
      cursor = page.cursor;
      file
        .prepare("REPLACE INTO facts VALUES ('cursor', ?), ('caughtUp', 'true')")
        .run(JSON.stringify(cursor));

      const queued = file.prepare('SELECT * FROM records WHERE queued').all() as Row[];
      const rows = queued.map(({ kind, id, scope, stamp, confirmedStamp, createdBy, data }) => ({
        ...{ kind, id, createdBy, space: spaces[scope], deleted: !data },
        ...{ updatedAt: instant(stamp), confirmedAt: instant(confirmedStamp) },
        data: JSON.parse(data ?? 'null'),
      }));
      const { body } = await call('POST /sync/push', { rows });
      const confirm = file.prepare(
        'UPDATE records SET queued = 0, confirmedStamp = stamp WHERE seq = ?'
      );
      for (const [place, { seq }] of queued.entries()) {
        if (body.results[place].status === 'ok') confirm.run(seq);
      }
      return 'ok';
    },

    /** Installs this version over it. */
    async update() {
      const phone = await openSyncPhone(server, person, { file });
      phone.user.setState({ householdId });
      return phone;
    },
  };
}
