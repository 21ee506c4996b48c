import sharp from 'sharp';

export const signInAtConsole = async (page, baseUrl, role) => {
  await page.goto(`${baseUrl}/console/`);
  await page.getByLabel('E-mail').fill(`${role}@example.com`);
  await page.getByLabel('Password').fill('demo-password');
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.getByRole('navigation', {name: 'Pages'}).waitFor();
};

export const goOnDuty = async (page) => {
  await page.getByRole('button', {name: 'Go on duty'}).click();
  await page.getByText('You are off duty').waitFor({state: 'hidden'});
};

// `section` is a heading of the Queue's list, such as 'Waiting for chat'.
export const queueRow = (page, section, memberName) =>
  page
    .getByRole('region', {name: section})
    .getByRole('link', {name: memberName});

export const messageBox = (page) => page.getByLabel(/^Message to /);

export const messageLog = (page) => page.getByRole('log', {name: 'Messages'});

export const takeChat = async (page, memberName) => {
  await queueRow(page, 'Waiting for chat', memberName).click();
  await page.getByRole('button', {name: 'Take chat'}).click();
  await page.getByLabel(`Message to ${memberName}`).waitFor();
};

export const reply = async (page, text) => {
  await messageBox(page).fill(text);
  await messageBox(page).press('Enter');
};

export const photoFile = async () => ({
  name: 'guia.png',
  mimeType: 'image/png',
  buffer: await sharp({
    create: {width: 90, height: 60, channels: 3, background: 'teal'},
  })
    .png()
    .toBuffer(),
});

// `file` is whatever Playwright's setInputFiles takes.
export const replyWithPhoto = async (page, file) => {
  await page.locator('input[type=file]').setInputFiles(file);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
};

// Signs whichever summary form is open: a wrap-up's, a chat's or a phone call's.
export const signSummary = async (page, summary, guidance = '') => {
  const sign = page.getByRole('button', {name: /^Sign (summary|and)/});
  await sign.waitFor();
  await page.getByRole('textbox', {name: 'Summary'}).fill(summary);
  await page.getByLabel('Guidance given').fill(guidance);
  await sign.click();
  await sign.waitFor({state: 'detached'});
};

export const closeChat = async (page, summary, guidance) => {
  await page.getByRole('button', {name: 'Close chat'}).click();
  await signSummary(page, summary, guidance);
};

export const acceptCall = async (page, memberName) => {
  await queueRow(page, 'Waiting for video', memberName).click();
  await page.getByRole('button', {name: 'Accept call'}).click();
};

export const hangUp = (page) =>
  page.getByRole('button', {name: 'Hang up'}).click();

export const sessionRequest = (page, memberName) =>
  page
    .getByRole('region', {name: 'Requests to confirm'})
    .getByRole('article')
    .filter({hasText: memberName});

export const findMember = async (page, text, memberName) => {
  await page.getByRole('link', {name: 'Member record'}).click();
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('link', {name: memberName}).click();
  await page.getByRole('heading', {name: memberName}).waitFor();
};

// `fixtures` are the test's {open, server}. The tab starts signed in.
export const openConsole = async ({open, server}, role, options) => {
  const {token, id} = await server.as(role);
  const page = await open('/console/', {
    ...options,
    before: async (blank) => {
      await blank.addInitScript(
        (signIn) =>
          sessionStorage.length || Object.assign(sessionStorage, signIn),
        {token, owner: id},
      );
      await options?.before?.(blank);
    },
  });
  await page.getByRole('navigation').waitFor();
  return page;
};

// A member with an open socket, who can `say` something in the care chat.
export const connectMember = async (server, key) => {
  const member = await server.as(key);
  const socket = await member.connect();
  return {
    ...member,
    socket,
    say: (text) => socket.say(member.careThreadId, text),
  };
};

export const contactsOf = async (member) =>
  (await member.get(`/api/members/${member.id}/record`)).contacts;

export const button = (page, name) => page.getByRole('button', {name});
