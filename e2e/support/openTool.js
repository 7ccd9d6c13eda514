/** Opens the Tools tab and then the tool whose key in tools.json is `toolName`. */
export async function openTool({app, page}, toolName) {
  await app.openTab(app.t('common.tabs.tools'));
  await page.getByRole('button', {name: app.t(`tools.${toolName}.title`)}).click();
}
