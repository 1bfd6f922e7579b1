import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { FieldMessage } from '../../components/fields/FieldMessage';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { SelectRow } from '../../components/pickers/SelectRow';
import { Text } from '../../components/Text';
import {
  areColumnRolesComplete,
  COLUMN_ROLES,
  DATE_ORDERS,
  SIGN_CONVENTIONS,
  type LayoutHints,
  type LayoutQuestion,
} from '../../domain/statements/parseResult';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';

interface LayoutQuestionFieldsProps {
  question: LayoutQuestion;
  hints: Required<LayoutHints>;
  onChange: (hints: Required<LayoutHints>) => void;
}

const MAX_COLUMN_WIDTH = 190;

/** Shows the file's first rows, and asks only what the parser could not decide. */
export function LayoutQuestionFields({
  question,
  hints,
  onChange,
}: LayoutQuestionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { doubts, headerCells, previewRows } = question;
  const getColumnName = (index: number): string =>
    headerCells[index] || t('statements.question.column', { number: index + 1 });

  return (
    <>
      <ScrollView
        horizontal
        tabIndex={0}
        aria-label={t('statements.question.preview')}
        style={styles.preview}
        contentContainerStyle={styles.table}
      >
        {hints.columnRoles.map((_role, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            <Text variant="secondaryStrong" numberOfLines={1}>
              {getColumnName(columnIndex)}
            </Text>
            {previewRows.map(({ cells }, rowIndex) => (
              <Text key={rowIndex} variant="secondary" numberOfLines={1} isTabular>
                {cells[columnIndex] || ' '}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
      {doubts.includes('columns') && (
        <Section title={t('statements.question.columns')}>
          <ListGroup>
            {hints.columnRoles.map((role, index) => (
              <SelectRow
                key={index}
                label={getColumnName(index)}
                options={COLUMN_ROLES.map((value) => ({
                  value,
                  label: t(`statements.question.roles.${value}`),
                }))}
                value={role}
                onChange={(value) =>
                  onChange({ ...hints, columnRoles: hints.columnRoles.with(index, value) })
                }
              />
            ))}
          </ListGroup>
          {!areColumnRolesComplete(hints.columnRoles) && (
            <FieldMessage error={t('statements.question.incompleteColumns')} />
          )}
        </Section>
      )}
      {doubts.includes('date-order') && (
        <Section title={t('statements.question.dateOrder')}>
          <ChipGroup
            isWrapping
            label={t('statements.question.dateOrder')}
            options={DATE_ORDERS.map((value) => ({
              value,
              label: t(`statements.question.dateOrders.${value}`),
            }))}
            value={hints.dateOrder}
            onChange={(dateOrder) => onChange({ ...hints, dateOrder })}
          />
        </Section>
      )}
      {doubts.includes('sign') && (
        <Section title={t('statements.question.sign')}>
          <ChipGroup
            isWrapping
            label={t('statements.question.sign')}
            options={SIGN_CONVENTIONS.map((value) => ({
              value,
              label: t(`statements.question.signs.${value}`),
            }))}
            value={hints.signConvention}
            onChange={(signConvention) => onChange({ ...hints, signConvention })}
          />
        </Section>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  table: { gap: SPACING.lg, padding: SPACING.md },
  column: { gap: SPACING.xs, maxWidth: MAX_COLUMN_WIDTH },
}));
