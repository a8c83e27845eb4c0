import type { TFunction } from 'i18next';
import { toString as renderQrCode } from 'qrcode';

import type { Complex } from '@/domain/complex';
import { escapeHtml } from '@/domain/escapeHtml';
import type { Pass } from '@/domain/pass';
import { formatPassCode } from '@/domain/passRules';
import { formatPlate } from '@/domain/plate';
import type { Formats } from '@/locales/formats';

/** The page that a guest receives: the QR code, its digits, and where and when they work. */
export async function buildPassHtml(
  pass: Pass,
  complex: Complex,
  t: TFunction,
  formats: Formats,
): Promise<string> {
  const lines = [
    [pass.guestName, pass.plate && formatPlate(pass.plate)].filter(Boolean).join(', '),
    formats.formatAddress(pass.address),
    `${t('passes.from')}: ${formats.formatFullDateTime(pass.validFrom)}`,
    `${t('passes.until')}: ${formats.formatFullDateTime(pass.validTo)}`,
    t(pass.multiUse ? 'passes.multiUse' : 'passes.singleUse'),
    t('passes.sheet.instruction'),
  ];
  return `<!doctype html>
<html lang="${formats.language}">
<meta charset="utf-8">
<title>${escapeHtml(t('passes.sheet.title'))}</title>
<style>
  body { margin: 24px; font: 20px/1.3 sans-serif; text-align: center; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 28px; }
  p { margin: 6px 0; }
  svg { width: 340px; height: 340px; }
  .code { margin: 0 0 16px; font-size: 48px; font-weight: bold; letter-spacing: 4px; }
</style>
<h1>${escapeHtml(t('passes.sheet.title'))}</h1>
<p>${escapeHtml(complex.name)}</p>
${await renderQrCode(pass.code, { type: 'svg' })}
<p class="code">${formatPassCode(pass.code)}</p>
${lines.map((line) => `<p>${escapeHtml(line)}</p>`).join('\n')}
</html>`;
}
