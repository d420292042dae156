const KINDS = {
  noBib: 'no bib',
  notANumber: 'a bib that is not a whole number',
  ambiguous: 'an ambiguous bib, to be saved without a separator',
  taken: "a bib whose number is another runner's",
  slipped: 'more cells than the heading, as when a comma lacks its quotes',
  pulled: 'a cell missing, which moves the others left',
  badEmail: 'something that is not an email address',
  shortened: 'a bib with a letter or a relay leg',
};
type Kind = keyof typeof KINDS;

const OUTCOMES: Partial<Record<Kind, string>> = {
  badEmail: 'Imported without it',
  shortened: 'Imported under the number alone',
};

/** What the operator is told about single rows: one sentence for each kind, with every line. */
export class Remarks {
  private readonly places = new Map<Kind, string[]>();

  add(kind: Kind, line: number, detail?: string): void {
    const places = this.places.get(kind) ?? [];
    places.push(detail ? `line ${line} (${detail})` : `line ${line}`);
    this.places.set(kind, places);
  }

  /** `most` shortens each list of lines. */
  sentences(most = Infinity): string[] {
    return [...this.places].map(([kind, places]) => {
      const rows = places.length > 1 ? 'rows have' : 'row has';
      const listed = places.slice(0, most).join(', ');
      const rest = places.length > most ? ' and others' : '';
      return `${places.length} ${rows} ${KINDS[kind]}. ${OUTCOMES[kind] ?? 'Left out'}: ${listed}${rest}.`;
    });
  }
}
