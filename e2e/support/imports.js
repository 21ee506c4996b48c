// Opens the import dialog of the page on show, and gives it a CSV file.
export const chooseImportFile = async (page, content) => {
  await page.getByRole('button', {name: 'Import', exact: true}).click();
  await page
    .getByRole('dialog')
    .locator('input[type=file]')
    .setInputFiles({
      name: 'list.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    });
};
