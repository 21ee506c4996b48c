// As a scanner does it: into whichever field has the cursor.
export const scan = async (page, code) => {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
};
