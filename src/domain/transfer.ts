/** Record indexes from `firstIndex` up to, but excluding, `endIndex`. */
export interface IndexRange {
  firstIndex: number;
  endIndex: number;
}

export interface TransferProgress {
  receivedCount: number;
  totalCount: number;
}

export interface TransferOptions {
  /** Aborting rejects the transfer with a `cancelled` error. */
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

export interface TransferResult<TableRecord> {
  /** In index order. */
  records: TableRecord[];
  /** The requested indexes that the device had overwritten or erased. */
  gaps: IndexRange[];
  /** The index after the table's last record, from which a later read fetches only new records. */
  tableEndIndex: number;
}
