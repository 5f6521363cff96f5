import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyRequest, type FastifyServerOptions, type LogLevel } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { version } from '../package.json';
import { accountController } from './controller/accountController';
import { assistantController } from './controller/assistantController';
import { householdController } from './controller/householdController';
import { readJsonBodies } from './controller/jsonBodies';
import { priceIndexController } from './controller/priceIndexController';
import { answerProblem, logFault } from './controller/problems';
import { ratesController } from './controller/ratesController';
import { createServe } from './controller/serve';
import { signInController } from './controller/signInController';
import { statusController } from './controller/statusController';
import { syncController } from './controller/syncController';
import { createAccountService } from './service/accountService';
import { createAssistantService } from './service/assistantService';
import type { ServerContext } from './service/context';
import { createDeletionService } from './service/deletion/deletionService';
import { createHouseholdService } from './service/householdService';
import { createPriceIndexService } from './service/priceIndexService';
import { createRatesService } from './service/ratesService';
import { Refusal } from './service/refusal';
import { requireOriginalDatabase } from './service/restores';
import { createSignInService } from './service/signInService';
import { createSyncService } from './service/sync/syncService';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

interface HttpOptions extends Pick<FastifyServerOptions, 'trustProxy' | 'forceCloseConnections'> {
  logLevel: LogLevel;
}

/** The whole API, not yet listening. `serve` adds a route to it. */
export async function buildApp(context: ServerContext, { logLevel, ...options }: HttpOptions) {
  const app = Fastify({
    ...options,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    frameworkErrors: answerProblem,
    logger: {
      level: logLevel,
      // The route's pattern only: a URL can hold ids and the symbols that a user owns.
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          url: request.routeOptions.url,
        }),
      },
    },
  });
  readJsonBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerProblem);
  app.setNotFoundHandler((request, reply) =>
    answerProblem(new Refusal('notFound'), request, reply)
  );

  // Sessions travel in a header and never in a cookie, so any origin may call.
  await app.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Evcek API', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  const deletions = createDeletionService(context, error => logFault(app.log, error));
  const stopSweeping = deletions.start();
  app.addHook('preClose', () => {
    context.store.changes.close();
    return stopSweeping();
  });

  const signIn = createSignInService(context);
  const serve = createServe(app, {
    checkDatabase: () => requireOriginalDatabase(context),
    identify: signIn.identify,
  });
  statusController(serve);
  signInController(serve, signIn);
  accountController(serve, createAccountService(context), deletions);
  householdController(serve, createHouseholdService(context));
  syncController(serve, createSyncService(context, deletions.erase));
  ratesController(serve, createRatesService(context));
  priceIndexController(serve, createPriceIndexService(context));
  assistantController(serve, createAssistantService(context));
  return { app, serve };
}
