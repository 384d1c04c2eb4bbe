import { useState, type ReactElement } from 'react';

import { parseIntegerInRange } from '@/domain/numberInput';
import { InputSheet } from '@/ui/InputSheet';
import { TextField } from '@/ui/TextField';

const INTERVAL_RANGE_S = { min: 1, max: 3600 };

export const INTERVAL_HINT = `${INTERVAL_RANGE_S.min}–${INTERVAL_RANGE_S.max} s`;

interface IntervalSheetProps {
  initialIntervalS: number;
  onChange: (intervalS: number) => void;
  onClose: () => void;
}

export function IntervalSheet({ initialIntervalS, onChange, onClose }: IntervalSheetProps): ReactElement {
  const [text, setText] = useState(String(initialIntervalS));
  const intervalS = parseIntegerInRange(text, INTERVAL_RANGE_S);

  function submitInterval(): void {
    if (intervalS === null) return;
    onChange(intervalS);
    onClose();
  }

  return (
    <InputSheet
      title="Logging interval"
      subtitle="Shorter shows more detail, but fills the memory sooner"
      submitLabel="Done"
      isValid={intervalS !== null}
      isDirty={text !== String(initialIntervalS)}
      onSubmit={submitInterval}
      onClose={onClose}
    >
      <TextField
        label="Time between records"
        unit="s"
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitInterval}
        hint={INTERVAL_HINT}
        error={intervalS === null && text !== '' ? `Enter a whole number, ${INTERVAL_HINT}` : null}
      />
    </InputSheet>
  );
}
