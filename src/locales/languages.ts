/** Each language under its own name, which is never translated. */
export const LANGUAGE_NAMES = { en: 'English', ko: '한국어', ja: '日本語', de: 'Deutsch', fr: 'Français' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first of the user's BCP 47 tags that we speak, or English. */
export function bestLanguage(tags: string[]): Language {
  const spoken = tags.map(tag => LANGUAGES.find(language => language === tag.toLowerCase().split('-')[0]));
  return spoken.find(language => language !== undefined) ?? 'en';
}
