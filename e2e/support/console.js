export const signInAtConsole = async (page, baseUrl, role) => {
  await page.goto(`${baseUrl}/console/`);
  await page.getByLabel('E-mail').fill(`${role}@example.com`);
  await page.getByLabel('Password').fill('demo-password');
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.getByRole('navigation', {name: 'Pages'}).waitFor();
};
