import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** These files have their content's hash in their names. */
const FINGERPRINTED = /^\/(_expo\/static|assets)\//;

/** The built web app. Any address that a browser navigates to gets its one page. */
export function webApp(root: string): Hono {
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  return new Hono()
    .use(async (context, next) => {
      await next();
      const isLasting = context.res.ok && FINGERPRINTED.test(context.req.path);
      context.header('Cache-Control', isLasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', (context, next) => (/\.\w+$/.test(context.req.path) ? next() : page(context, next)));
}
