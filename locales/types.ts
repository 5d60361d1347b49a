import type { en } from "./en";

type PluralKey = `${string}_${Intl.LDMLPluralRule}`;

/** The English keys. Plural forms differ by language, so `locales.test.ts` checks those. */
export type Translation = {
  [Section in keyof typeof en]: Omit<(typeof en)[Section], PluralKey> & Record<PluralKey, string>;
};
