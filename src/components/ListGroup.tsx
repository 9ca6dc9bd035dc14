import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../constants/theme';
import { Card } from './Card';

/** A card of `ListRow`, `SwitchRow` or `DetailRow` children, with dividers between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.xs } });
