import type { FastifyReply } from 'fastify';
import { render } from 'preact-render-to-string';

interface Notice {
  title: string;
  text: string;
  /** A button that posts back to the same address. */
  action?: string;
}

const styles = `
:root{color-scheme:light dark}
body{margin:0;min-height:100vh;display:grid;place-items:center;font:16px/1.5 system-ui,sans-serif;background:#f8fafc;color:#0f172a}
main{box-sizing:border-box;max-width:26rem;margin:16px;padding:24px;border:1px solid #e2e8f0;border-radius:16px;background:#fff}
h1{margin:0;font-size:20px}p{margin:8px 0 0}
button{width:100%;min-height:52px;margin-top:16px;border:0;border-radius:12px;background:#047857;color:#fff;font:inherit;font-weight:700;cursor:pointer}
@media(prefers-color-scheme:dark){body{background:#000;color:#fff}main{background:#0c0c0c;border-color:#27272a}}`;

/** A page with one short message, for people who followed a link. */
export function sendNotice(reply: FastifyReply, { title, text, action }: Notice): FastifyReply {
  const page = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: styles }} />
      </head>
      <body>
        <main>
          <h1>{title}</h1>
          <p>{text}</p>
          {action && (
            <form method="post">
              <button>{action}</button>
            </form>
          )}
        </main>
      </body>
    </html>
  );
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${render(page)}`);
}
