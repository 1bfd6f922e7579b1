import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { type Action, Button } from '../Button';
import { ListGroup } from './ListGroup';

export interface SuggestionActions {
  acceptAction: Action;
  dismissAction: Action;
}

/** Rows that may belong together, and the two answers to that suggestion. */
export function SuggestionCard({
  acceptAction,
  dismissAction,
  children,
}: PropsWithChildren<SuggestionActions>): ReactElement {
  return (
    <ListGroup>
      {children}
      <View style={styles.actions}>
        <Button size="small" variant="secondary" {...dismissAction} />
        <Button size="small" {...acceptAction} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
