import { useState, type ComponentProps, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { formatNumber } from '@/ui/formatNumber';
import type { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';

import { DiscardGuard } from './DiscardGuard';
import type { ReportText } from './reportData';
import { ReportFooter } from './ReportFooter';
import { useReportCreation, type CollectContent, type CreationState } from './useReportCreation';

const MAX_SITE_LENGTH = 200;
const MAX_NOTES_LENGTH = 10_000;

/** The limit is an error, not `maxLength`, which would truncate pasted text unnoticed. */
function validateLength(text: string, maxLength: number): string | null {
  if (text.length <= maxLength) return null;
  return `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(text.length)}.`;
}

function hasUnsavedText({ site, notes }: ReportText, state: CreationState): boolean {
  if (site === '' && notes === '') return false;
  return state.status !== 'saved' || state.text.site !== site || state.text.notes !== notes;
}

interface ReportFormProps {
  /** `Screen` or `DeviceScreen`. */
  Frame: ComponentType<ComponentProps<typeof Screen>>;
  header: ReactNode;
  collectContent: CollectContent;
  /** Replaces the buttons while `collectContent` runs. */
  downloadProgress?: ReactNode;
  /** Why the chosen content cannot make a report. */
  disabledReason: string | null;
  /** Renders the rows that choose the content. */
  renderChoices: (isBusy: boolean) => ReactNode;
}

/** The site, the notes and the creation of a report, whatever its source. */
export function ReportForm({
  Frame,
  header,
  collectContent,
  downloadProgress,
  disabledReason,
  renderChoices,
}: ReportFormProps): ReactElement {
  const [site, setSite] = useState('');
  const [notes, setNotes] = useState('');
  const { state, isBusy, createReport, cancelCreation } = useReportCreation(collectContent);
  const text = { site: site.trim(), notes: notes.trim() };
  const siteError = validateLength(text.site, MAX_SITE_LENGTH);
  const notesError = validateLength(text.notes, MAX_NOTES_LENGTH);

  function getDisabledReason(): string | null {
    if (siteError !== null) return 'The site is too long.';
    return notesError === null ? disabledReason : 'The notes are too long.';
  }

  function getLeaveWarning(): string | null {
    if (hasUnsavedText(text, state)) return 'The site and notes that you typed will be lost.';
    return isBusy ? 'The report is not finished.' : null;
  }

  return (
    <Frame
      header={header}
      footer={
        <ReportFooter
          state={state}
          downloadProgress={downloadProgress}
          disabledReason={getDisabledReason()}
          onCreate={() => {
            Keyboard.dismiss();
            createReport(text);
          }}
          onCancel={cancelCreation}
        />
      }
    >
      <TextField
        label="Site"
        placeholder="Customer, address or panel"
        value={site}
        onChangeText={setSite}
        error={siteError}
        editable={!isBusy}
        returnKeyType="done"
      />
      <TextField
        label="Notes"
        placeholder="What you found, did and recommend"
        value={notes}
        onChangeText={setNotes}
        error={notesError}
        editable={!isBusy}
        multiline
        // The field grows, so that the screen, not the field, scrolls the caret above the keyboard.
        scrollEnabled={false}
      />
      {renderChoices(isBusy)}
      <DiscardGuard warning={getLeaveWarning()} />
    </Frame>
  );
}
