import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { notFound } from '@seller-console/domain';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { API_HEADERS, headersForPages } from './security-headers';
import { describeError, toRefusal } from './errors';

export async function createHttpApp(
  settings: Settings,
  webRoot: string | undefined,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
  });

  // Many clients label an empty POST as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : void parseJson(request, text, done),
  );
  const pageHeaders = headersForPages(settings.EXPO_PUBLIC_SENTRY_DSN);
  await app.register(cookie, { hook: false });
  await app.register(multipart);
  app.addHook('onRequest', (request, reply, done) => {
    void reply.headers(request.url.startsWith('/api/') ? API_HEADERS : pageHeaders);
    done();
  });
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      // These carry a hash of their content in their names.
      setHeaders: (response, file) =>
        response.setHeader(
          'cache-control',
          /[.-][0-9a-f]{32}\./.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }

  app.setErrorHandler((error, request, reply) => {
    const refusal = toRefusal(error, request.log);
    return reply.status(refusal.status).type('application/json').send(refusal.toJSON());
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url);
    if (webRoot && isScreen) return reply.sendFile('index.html');
    throw notFound('address');
  });
  return app;
}
