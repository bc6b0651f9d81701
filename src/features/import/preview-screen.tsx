import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { JobStatus } from '../common/job-status';
import { getPickedSpreadsheet, setPickedSpreadsheet, type Spreadsheet } from './picked-spreadsheet';
import type { ImportPreview } from './prepare-import';
import { useImport, type PrepareImport, type PreviewProps } from './use-import';

interface PreviewScreenProps<Options, Preview> {
  title: string;
  prepareImport: PrepareImport<Options, Preview>;
  content: ComponentType<PreviewProps<Options, Preview>>;
}

function SpreadsheetPreview<Options, Preview extends ImportPreview>({
  title,
  prepareImport,
  content: Content,
  spreadsheet,
}: PreviewScreenProps<Options, Preview> & { spreadsheet: Spreadsheet }): ReactNode {
  const { preview, options, jobState, onChange, onConfirm } = useImport(spreadsheet, prepareImport);
  const isRunning = jobState.status === 'running';
  return (
    <Screen
      title={title}
      action={
        <Button
          label="Import"
          isBusy={isRunning}
          disabled={preview?.status !== 'ready'}
          onPress={onConfirm}
        />
      }
    >
      <Row>
        <Icon source={FileSpreadsheet} color="textMuted" size={18} />
        <Text variant="caption">{spreadsheet.fileName}</Text>
      </Row>
      {/* A small file is done before it reports progress, and a bar would only shift the page. */}
      <JobStatus state={jobState} waitsForProgress={preview !== null} />
      {preview && (
        <Column gap="md" testID="import-summary">
          <Content preview={preview} options={options} onChange={onChange} />
        </Column>
      )}
      {!preview && jobState.status === 'idle' && (
        <Button label="Show the preview" variant="secondary" onPress={() => onChange({})} />
      )}
    </Screen>
  );
}

/** Previews the file that was just picked. After a reload, or from a link, there is no such file. */
export function PreviewScreen<Options, Preview extends ImportPreview>(
  props: PreviewScreenProps<Options, Preview>,
): ReactNode {
  const [spreadsheet] = useState(getPickedSpreadsheet);
  useEffect(() => setPickedSpreadsheet(null), []);

  if (spreadsheet) return <SpreadsheetPreview {...props} spreadsheet={spreadsheet} />;
  return (
    <Screen title={props.title}>
      <EmptyState
        icon={FileSpreadsheet}
        title="No file chosen"
        message="Go back to Settings and pick your spreadsheet."
      />
    </Screen>
  );
}
