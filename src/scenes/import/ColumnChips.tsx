import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Dialog} from 'components/Dialog';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {
  missingColumns,
  roleOf,
  ROLES,
  withRole,
  type Columns,
  type Role,
} from 'core/import/columns';
import type {Sheet} from 'core/import/sheet';
import {t} from 'i18n';
import {quoted} from 'i18n/describeBackup';
import {layout} from 'theme/layout';

const ROWS_SAMPLED = 100;

interface Props {
  sheet: Sheet;
  columns: Columns;
  onChange(columns: Columns): void;
}

const roleName = (role?: Role | null) =>
  t(role ? `importing.${role}Role` : 'importing.unused');

/** What each column is taken for. A tap changes it. */
export function ColumnChips({sheet, columns, onChange}: Props) {
  const [open, setOpen] = useState<number | null>(null);
  const shown = sheet.headings.map((heading, index) => ({
    name: quoted(heading) || t('importing.column', {number: index + 1}),
    role: roleOf(columns, index) ?? null,
    samples: sheet.rows
      .slice(0, ROWS_SAMPLED)
      .flatMap(({cells}) => cells[index]?.trim() || []),
  }));
  const column = open !== null && shown[open];
  return (
    <Section title={t('importing.columns')}>
      {missingColumns(columns).map(need => (
        <Message key={need} text={t(`importing.${need}Missing`)} />
      ))}
      <View style={layout.wrap}>
        {shown.map(
          ({name, role, samples}, index) =>
            (role !== null ||
              samples.length > 0 ||
              sheet.headings[index] !== '') && (
              <Chip
                key={index}
                label={`${name}: ${roleName(role)}`}
                face="caption"
                color={role ? 'gold' : 'muted'}
                onPress={() => setOpen(index)}
              />
            ),
        )}
      </View>
      {column && (
        <Dialog
          title={column.name}
          message={column.samples.slice(0, 3).map(quoted).join(' · ')}
          actions={[]}
          onCancel={() => setOpen(null)}>
          <View style={layout.wrap}>
            {[...ROLES, null].map(role => (
              <Chip
                key={role}
                label={roleName(role)}
                isSelected={role === column.role}
                onPress={() => {
                  onChange(withRole(columns, open, role));
                  setOpen(null);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </Section>
  );
}
