import { gunzip } from 'node:zlib';
import { COMPRESSED_JSON } from '@evcek/core';
import type { FastifyBodyParser, FastifyInstance } from 'fastify';
import { Refusal } from '../service/refusal';

const MAX_DEPTH = 32;

/** Reads the text and not the value, so that a deep body is refused before it is built. */
function nestsTooDeep(json: string) {
  let depth = 0;
  let inString = false;
  for (let at = 0; at < json.length && depth <= MAX_DEPTH; at += 1) {
    const char = json[at];
    if (char === '\\') at += 1;
    else if (char === '"') inString = !inString;
    else if (inString) continue;
    else if (char === '{' || char === '[') depth += 1;
    else if (char === '}' || char === ']') depth -= 1;
  }
  return depth > MAX_DEPTH;
}

/** Takes JSON, plain or gzipped. A route's limit on bytes holds for the unpacked body too. */
export function readJsonBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  const parsePlain: FastifyBodyParser<string> = (request, json, done) => {
    if (nestsTooDeep(json)) done(new Refusal('badRequest'));
    else void parseJson(request, json, done);
  };

  const parseCompressed: FastifyBodyParser<Buffer> = (request, packed, done) => {
    gunzip(packed, { maxOutputLength: request.routeOptions.bodyLimit }, (cause, bytes) => {
      if (cause)
        done(new Refusal(cause.name === 'RangeError' ? 'tooLarge' : 'badRequest', { cause }));
      else parsePlain(request, bytes.toString(), done);
    });
  };

  app.addContentTypeParser('application/json', { parseAs: 'string' }, parsePlain);
  app.addContentTypeParser(COMPRESSED_JSON, { parseAs: 'buffer' }, parseCompressed);
}
