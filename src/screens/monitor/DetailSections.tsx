import { Fragment, type ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { DetailRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { DetailSection } from './text/detailSection';

export function DetailSections({ sections }: { sections: DetailSection[] }): ReactElement[] {
  return sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) => (
      <Fragment key={title}>
        <SectionTitle>{title}</SectionTitle>
        <ListGroup>
          {rows.map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
        </ListGroup>
      </Fragment>
    ));
}
