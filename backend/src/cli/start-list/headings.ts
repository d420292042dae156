/** How surely a heading names the column that is looked for, from 0 (it does not) to 1. */
export const FIT = { sure: 1, likely: 0.8, mentioned: 0.6, vague: 0.3 };

/** A heading in lower case, without accents or punctuation: "bibNo." is "bib no". */
const words = (heading: string) =>
  heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace('#', ' no ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\ufffd]/gu, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

export const letters = (heading: string): string =>
  words(heading).replaceAll(' ', '');

// An accent that was not saved as UTF-8 is lost with its letter, hence "nume?ro".
const NUMBER = '(no?|nr|num|number|nummer|nume?ro)';
const SURE_BIB = new RegExp(
  `^(assigned|race|runner|participant|athlete)?${NUMBER}?(de|du)?(bib|dossard|doss?|dorsal|pettorale)s?${NUMBER}?(assigned|attribue?)?$`,
);
const LIKELY_BIB = new RegExp(
  `^((race|start|st|runner|rider|competitor|athlete)${NUMBER}|${NUMBER}(de|du)?(coureur|concurrent))$`,
);
const VAGUE_BIB = new RegExp(`^${NUMBER}$`);
const NOT_THE_BIB =
  /\b(previous|prev|old|last|former|ancien|pre?ce?dent|requested|preferred|souhaite?|names?|nom|chip|puce|tag|fees?|price|prix|tarif|amount|montant|total|count|qty|quantity|nombre|nb|pickup|collected|retrait|retire?|colou?r|couleur|size|taille)\b/;
const OTHER_NUMBER =
  /\b(age|year|yob|anne?e|naissance|born|zip|postal|postcode|cp|dept?|phone|te?l|licen[cs]e|rank|rang|place|pos|position|classement|clt|id|order|commande|distance|km|cat|category|cate?gorie|wave|sas|points)\b/;

export function bibHeadingFit(heading: string): number {
  if (SURE_BIB.test(letters(heading))) return FIT.sure;
  if (LIKELY_BIB.test(letters(heading))) return FIT.likely;
  if (VAGUE_BIB.test(letters(heading))) return FIT.vague;
  // "Bib/Chip" is one number that serves as both.
  if (heading.split('/').some((part) => SURE_BIB.test(letters(part))))
    return FIT.mentioned;
  const text = words(heading);
  return /\b(bib|dossard)s?\d*\b/.test(text) && !NOT_THE_BIB.test(text)
    ? FIT.mentioned
    : 0;
}

/** An age, a rank, a chip and so on. */
export const namesAnotherNumber = (heading: string): boolean =>
  [NOT_THE_BIB, OTHER_NUMBER].some((other) => other.test(words(heading)));

const SURE_EMAIL =
  /^(runner|participant|athlete)?s?\d*(adresse)?(e?mail|courriel|me?l|e?lectronique)s?(address?e?)?(du)?(coureur|participant|runner)?\d*$/;
const EMERGENCY = /emergency|urgence|pre?venir|notfall|\b(ice|kin)\b/;
const SOMEONE_ELSE =
  /parent|guardian|tuteur|responsable|buyer|purchaser|payer|billing|acheteur|payeur|captain|capitaine|coach|club|organi[sz]/;

/** Any other heading is vague, as emails are known by their look. */
export function emailHeadingFit(heading: string): number {
  const text = words(heading);
  if (EMERGENCY.test(text)) return 0;
  if (SURE_EMAIL.test(letters(heading))) return FIT.sure;
  return /mail|courriel/.test(text) && !SOMEONE_ELSE.test(text)
    ? FIT.mentioned
    : FIT.vague;
}

/** Whether an option names this column, by its heading or by its place from 1. */
export const isNamed = (name: string, heading: string, at: number): boolean =>
  /^\d{1,3}$/.test(name)
    ? Number(name) === at + 1
    : heading !== '' && letters(name) === letters(heading);
