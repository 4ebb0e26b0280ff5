import type {Language} from '@okolica/core/language';
import dayjs from 'dayjs';

import 'dayjs/locale/pl.js';

const LOCALE_TAGS = {pl: 'pl-PL', en: 'en-GB'} as const;

/** A constructor call crosses into Java on Android, so instances are reused. */
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  language: Language,
  fractionDigits: number,
): Intl.NumberFormat {
  const key = `${language}/${fractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(LOCALE_TAGS[language], {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

export function createFormatters(language: Language) {
  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat(language, fractionDigits).format(value);
  }

  function formatQuantity(
    value: number,
    unit: string,
    fractionDigits = 0,
  ): string {
    return `${formatNumber(value, fractionDigits)}\u00a0${unit}`;
  }

  function formatLength(lengthM: number): string {
    // From 995 m a length rounds to 1.00 km.
    return lengthM >= 995
      ? formatQuantity(lengthM / 1000, 'km', 2)
      : formatQuantity(lengthM, 'm', lengthM > 0 && lengthM < 99.95 ? 1 : 0);
  }

  function formatArea(areaM2: number): string {
    return Math.round(areaM2) >= 10_000
      ? formatQuantity(areaM2 / 10_000, 'ha', 2)
      : formatQuantity(areaM2, 'm²');
  }

  function formatBytes(sizeBytes: number): string {
    return sizeBytes >= 999_000
      ? formatQuantity(sizeBytes / 1_000_000, 'MB', 1)
      : formatQuantity(Math.ceil(sizeBytes / 1000), 'kB');
  }

  /** The year appears only when it is not the current one. */
  function formatDate(timestamp: string | number): string {
    const date = dayjs(timestamp).locale(language);
    const pattern = date.isSame(dayjs(), 'year') ? 'D MMMM' : 'D MMMM YYYY';
    // Replaced afterwards: dayjs needs a plain space in the pattern to use the Polish genitive.
    return date.format(pattern).replace(' ', '\u00a0');
  }

  function formatTime(timestamp: string | number): string {
    return dayjs(timestamp).format('H:mm');
  }

  function formatDateTime(timestamp: string | number): string {
    return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
  }

  return {
    formatNumber,
    formatQuantity,
    formatLength,
    formatArea,
    formatBytes,
    formatDate,
    formatTime,
    formatDateTime,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
