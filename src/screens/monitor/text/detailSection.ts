export interface DetailSection {
  title: string;
  rows: { label: string; value: string }[];
}

/** Leaves out each field that has no value. */
export function buildSection(
  title: string,
  fields: [label: string, value: string | false | null | undefined][],
): DetailSection {
  return { title, rows: fields.flatMap(([label, value]) => (value ? [{ label, value }] : [])) };
}

export function formatSections(sections: readonly DetailSection[]): string {
  return sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) =>
      [title, ...rows.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
    )
    .join('\n\n');
}
