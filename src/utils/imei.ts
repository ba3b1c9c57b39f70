export const IMEI_LENGTH = 15;

/** Removes the label and the separators that an IMEI is printed or pasted with. */
export function normalizeImei(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/^\s*imei\s*[:#=]?/i, '')
    .replace(/[\s./\-\u200B-\u200F\u2010-\u2015\u202A-\u202E]/g, '');
}

/** The check digit is not verified: trackers are sold with IMEIs that fail it. */
export function getImeiError(text: string): string | undefined {
  const imei = normalizeImei(text);
  if (!/^\d*$/.test(imei)) return 'The device ID has only digits.';
  if (imei.length === IMEI_LENGTH) return undefined;
  return `The device ID has ${IMEI_LENGTH} digits. You entered ${imei.length}.`;
}

/** Returns the IMEI in a scanned barcode, or null. A longer number is never truncated. */
export function findImei(scannedText: string): string | null {
  const labelledImei = /imei\s*1?\s*["']?\s*[:=]\s*["']?(\d{15})(?!\d)/i.exec(scannedText)?.[1];
  if (labelledImei !== undefined) return labelledImei;
  if (getImeiError(scannedText) === undefined) return normalizeImei(scannedText);

  // An unlabelled number is used only when it is the sole candidate. An IMSI has 15 digits too.
  const candidates = scannedText.match(/\d+/g)?.filter((digits) => digits.length === IMEI_LENGTH);
  return candidates?.length === 1 && !/imsi/i.test(scannedText) ? (candidates[0] ?? null) : null;
}

/** "86 123405 123456 7", the grouping that is printed on a tracker's label. */
export function formatImei(imei: string): string {
  return imei.replace(/^(\d{2})(\d{6})(\d{6})(\d)$/, '$1 $2 $3 $4');
}
