/** The fonts that a report embeds, each as a `data:` address. */
export type PrintAssets = Record<'medium' | 'bold', string>;

export type FileFormat = 'csv' | 'json';

/** A text file that is written a piece at a time, and then handed to the user. */
export interface OutgoingFile {
  append(text: string): void;
  share(): Promise<void>;
}

/** `stream` gives a large file in pieces. */
export type PickedFile = Pick<File, 'name' | 'size' | 'arrayBuffer' | 'stream'>;

/** The way files leave and enter the app. Names come without an extension. */
export interface Documents {
  printAssets(): Promise<PrintAssets>;
  sharePdf(name: string, html: string): Promise<void>;
  createFile(name: string, format: FileFormat): OutgoingFile;
  /** `null` if the user backs out. */
  pickFile(): Promise<PickedFile | null>;
  /** Erases the app's own copy of what it last shared. */
  eraseCopies(): void;
}
