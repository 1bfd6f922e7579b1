import { DEFAULT_BANK_USERNAME } from './bankControls';

export interface ConsentPageContent {
  language: string;
  bankName: string;
  color: string;
  title: string;
  sharedItems: string[];
  readOnlyNote: string;
  usernameLabel: string;
  usernameHint: string;
  allowLabel: string;
  denyLabel: string;
}

/** `content` is constant text, so nothing needs escaping. */
export function renderConsentPage(content: ConsentPageContent): string {
  return `<!doctype html>
<html lang="${content.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${content.bankName}</title>
<style>
  * { box-sizing: border-box; }
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; color: #17202a; background: #f3f5f7; }
  header { padding: 18px 24px; color: #fff; background: ${content.color}; font-size: 20px; font-weight: 700; }
  main { max-width: 440px; margin: 0 auto; padding: 24px; }
  h1 { margin: 0 0 16px; font-size: 24px; line-height: 1.25; }
  ul { margin: 0; padding: 4px 16px; list-style: none; background: #fff; border-radius: 10px; }
  li { padding: 12px 0; }
  li + li { border-top: 1px solid #e3e7eb; }
  li::before { content: '✓'; margin-right: 12px; color: ${content.color}; font-weight: 700; }
  p { margin: 12px 0 24px; color: #515c67; font-size: 14px; }
  label { display: block; margin-bottom: 6px; font-weight: 600; }
  input, button { width: 100%; height: 50px; padding: 0 14px; border-radius: 10px; font: inherit; }
  input { border: 1px solid #8794a1; }
  button { margin-bottom: 8px; border: 0; color: ${content.color}; background: none; font-weight: 600; cursor: pointer; }
  button[value='allow'] { color: #fff; background: ${content.color}; }
</style>
<header>${content.bankName}</header>
<main>
  <h1>${content.title}</h1>
  <ul>${content.sharedItems.map((item) => `<li>${item}</li>`).join('')}</ul>
  <p>${content.readOnlyNote}</p>
  <form method="post">
    <label for="username">${content.usernameLabel}</label>
    <input id="username" name="username" value="${DEFAULT_BANK_USERNAME}" autocapitalize="none" required>
    <p>${content.usernameHint}</p>
    <button name="decision" value="allow">${content.allowLabel}</button>
    <button name="decision" value="deny" formnovalidate>${content.denyLabel}</button>
  </form>
</main>
</html>`;
}
