import path from 'node:path';
import fastifyStatic from '@fastify/static';

const apps = path.resolve(import.meta.dirname, '../../..');
const consoleFolder = path.join(apps, 'console/dist');

// The build leaves a .br and a .gz file beside each large one.
const BUILT_PAGES = {
  preCompressed: true,
  redirect: true,
  suppressWarning: true,
};

const link = (href, title, text) =>
  `<a href="${href}"><b>${title}</b>${text}</a>`;

const frontPage = (demo) => `<!doctype html>
<html lang="pt-BR"><meta charset="utf-8"><title>Telehealth Guidance</title>
<meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
<style>
body{margin:0;font:18px system-ui,sans-serif;color:#333;background:#f2f4f4}
h1{margin:0;padding:30px 20px;background:#0077c8;color:#fff;text-align:center}
nav{display:grid;gap:10px;max-width:480px;margin:30px auto;padding:0 20px}
a{padding:20px;border-radius:10px;background:#fff;color:inherit;text-decoration:none}
a:hover{background:#b3d6ef}b{display:block;color:#06038d;font-size:20px}
</style>
<main><h1>Telehealth Guidance</h1><nav>
${demo ? link('/app/', 'Aplicativo · Member app', 'Dados fictícios · Fictional data') : ''}
${link('/console/', 'Console', 'Equipe · Staff')}
${link('/counter/', 'Balcão · Counter', 'Farmácias · Pharmacies')}
</nav></main></html>`;

export const servePages = async (app, {demo}) => {
  app.get('/', {schema: {hide: true}}, (_, reply) =>
    reply.type('text/html').send(frontPage(demo)),
  );
  await app.register(fastifyStatic, {
    ...BUILT_PAGES,
    root: consoleFolder,
    prefix: '/console',
  });
  app.get('/counter', {schema: {hide: true}}, (_, reply) =>
    reply.redirect('/counter/'),
  );
  app.get('/counter/', {schema: {hide: true}}, (_, reply) =>
    reply.sendFile('counter.html'),
  );
  if (demo) {
    await app.register(fastifyStatic, {
      ...BUILT_PAGES,
      root: path.join(apps, 'mobile/dist'),
      prefix: '/app',
      decorateReply: false,
    });
  }
};
